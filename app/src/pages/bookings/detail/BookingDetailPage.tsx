import type { Booking } from '@studio/core/bookings/model';
import { isOpen } from '@studio/core/bookings/status';
import { formatPhone } from '@studio/core/customers/phones';
import { formatMoney } from '@studio/core/money';
import { formatClock, formatDuration, formatTime, spanOf } from '@studio/core/time';
import { makeAndModel } from '@studio/core/vehicles/model';
import { joinParts } from '@studio/core/wording';
import CalendarAdd from 'iconsax-react-nativejs/dist/esm/CalendarAdd';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Message from 'iconsax-react-nativejs/dist/esm/Message';
import User from 'iconsax-react-nativejs/dist/esm/User';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Card } from '../../../components/Card';
import { Group } from '../../../components/Group';
import { ListRow } from '../../../components/ListRow';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { RoundButton } from '../../../components/RoundButton';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { StatusBadge } from '../../../components/StatusBadge';
import { Tiles } from '../../../components/Tiles';
import { Txt } from '../../../components/Txt';
import { useBooking } from '../../../hooks/bookings';
import { useIsPending, useOnline, useRow, useStudio } from '../../../hooks/copy';
import { useNav, type PageProps } from '../../../hooks/navigation';
import { useAction } from '../../../hooks/useAction';
import { CarRow } from '../CarRow';
import { PinnedNotes } from '../PinnedNotes';
import { clockFrom } from '../timeWording';
import { ChangeLog } from './ChangeLog';
import { NextStep } from './NextStep';
import { OtherActions } from './OtherActions';

function BookingDetail({ booking }: { booking: Booking }): ReactElement {
  const nav = useNav();
  const { run } = useAction();
  const { timezone: zone, currency } = useStudio();
  const { id: bookingId, customerId, vehicleId, stationId } = booking;
  const customer = useRow('customers', customerId);
  const vehicle = useRow('vehicles', vehicleId);
  const station = useRow('stations', stationId);
  const pending = useIsPending(bookingId);
  const online = useOnline();
  const { start, end } = spanOf(booking);
  const phone = customer?.phone;
  const reach = (scheme: 'tel' | 'sms') => (): void => run(() => Linking.openURL(`${scheme}:${phone}`));
  const bookAgain = (): void =>
    nav.push('BookingForm', {
      customerId,
      vehicleId,
      stationId,
      serviceIds: booking.services.map((line) => line.serviceId),
    });

  return (
    <Screen
      title={booking.plate}
      subtitle={joinParts(vehicle && makeAndModel(vehicle), booking.customerName)}
      actions={
        isOpen(booking.status) && (
          <RoundButton
            icon={Edit2}
            label="Edit booking"
            onPress={() => nav.push('BookingForm', { bookingId })}
          />
        )
      }
      footer={<NextStep booking={booking} onBookAgain={bookAgain} />}
    >
      <ListRow
        icon={Clock}
        title={`${formatClock(start, zone)}–${clockFrom(start, end, zone)}`}
        detail={joinParts(formatTime(start, zone, 'ddd D MMM YYYY'), station?.name)}
        trailing={<StatusBadge status={booking.status} />}
      />
      {pending && !online && (
        <Notice tone="neutral" text="Saved on this phone. It is sent when the connection is back." />
      )}
      <PinnedNotes customer={customer} vehicle={vehicle} />
      <Tiles
        tiles={[
          { label: 'Call', icon: Call, onPress: reach('tel'), disabled: !phone },
          { label: 'Text', icon: Message, onPress: reach('sms'), disabled: !phone },
          { label: 'Book again', icon: CalendarAdd, onPress: bookAgain },
        ]}
      />
      <Group>
        <ListRow
          icon={User}
          title={booking.customerName}
          detail={phone ? formatPhone(phone) : 'No phone'}
          onPress={customer && (() => nav.push('Customer', { customerId }))}
        />
        <CarRow
          plate={booking.plate}
          name={vehicle && makeAndModel(vehicle)}
          detail={joinParts(vehicle?.year, vehicle?.colour)}
          onPress={vehicle && (() => nav.push('Vehicle', { vehicleId }))}
        />
      </Group>
      <Section title="Services">
        <Group>
          {booking.services.map((line) => (
            <ListRow
              key={line.serviceId}
              title={line.name}
              detail={formatDuration(line.durationAtBooking)}
              trailing={<Txt>{formatMoney(line.priceAtBooking)}</Txt>}
            />
          ))}
          {booking.extensionMin > 0 && (
            <ListRow title="Extra time" detail={formatDuration(booking.extensionMin)} />
          )}
          <ListRow title="Total" trailing={<Txt kind="strong">{formatMoney(booking.total, currency)}</Txt>} />
        </Group>
      </Section>
      {booking.notes ? (
        <Section title="Notes">
          <Card>
            <Txt>{booking.notes}</Txt>
          </Card>
        </Section>
      ) : null}
      <OtherActions booking={booking} />
      <ChangeLog booking={booking} />
    </Screen>
  );
}

export function BookingDetailPage({ route }: PageProps<'BookingDetail'>): ReactElement {
  const remote = useBooking(route.params.bookingId);
  if (remote.data) return <BookingDetail booking={remote.data} />;
  return (
    <Screen title="Booking">
      <Loaded remote={remote}>{() => null}</Loaded>
    </Screen>
  );
}
