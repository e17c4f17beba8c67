import { nextVisit } from '@studio/core/customers/history';
import { formatTime } from '@studio/core/time';
import { countOf, joinParts } from '@studio/core/wording';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import CalendarAdd from 'iconsax-react-nativejs/dist/esm/CalendarAdd';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import { useState, type ReactElement } from 'react';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Tiles } from '../../components/Tiles';
import { useMe, useRow, useStudio } from '../../hooks/copy';
import { useNav, type PageProps } from '../../hooks/navigation';
import { useNow } from '../../hooks/useNow';
import { contactLine, emailTile, phoneTiles } from './contacts';
import { CustomerHistory } from './CustomerHistory';
import { CustomerPicker } from './CustomerPicker';
import { useHeldBookings, useVehiclesOf } from './hooks';
import { MissingRecord } from './MissingRecord';
import { OwnedVehicles } from './OwnedVehicles';
import { VisitFigures } from './VisitFigures';

export function CustomerPage({ route }: PageProps<'Customer'>): ReactElement {
  const { customerId } = route.params;
  const nav = useNav();
  const { timezone } = useStudio();
  const { role } = useMe();
  const customer = useRow('customers', customerId);
  const vehicles = useVehiclesOf(customerId);
  const next = nextVisit(useHeldBookings({ customerId }), useNow());
  const [merging, setMerging] = useState(false);
  if (!customer) return <MissingRecord title="Customer" />;

  const { marketingConsent, consentChangedAt, noShows } = customer;
  const active = vehicles.filter(({ archived }) => !archived);
  const book = (): void =>
    nav.push('BookingForm', { customerId, vehicleId: active.length === 1 ? active[0]?.id : undefined });
  return (
    <Screen
      title={customer.name}
      subtitle={contactLine(customer)}
      actions={
        <RoundButton
          icon={Edit2}
          label="Edit customer"
          onPress={() => nav.push('CustomerForm', { customerId })}
        />
      }
    >
      {customer.notes ? <Notice text={customer.notes} /> : null}
      <VisitFigures of={customer} />
      <Tiles
        tiles={[
          { label: 'Book', icon: CalendarAdd, onPress: book },
          ...phoneTiles(customer),
          emailTile(customer),
        ]}
      />
      <Group>
        {next && (
          <ListRow
            icon={Calendar}
            title={`Next visit ${formatTime(Date.parse(next.start), timezone)}`}
            detail={next.plate}
            onPress={() => nav.push('BookingDetail', { bookingId: next.id })}
          />
        )}
        {noShows > 0 && <ListRow icon={Calendar} tone="danger" title={countOf(noShows, 'no-show')} />}
        <ListRow
          icon={Notification}
          tone="info"
          title={customer.preferredChannel === 'sms' ? 'Prefers text messages' : 'Prefers email'}
          detail={joinParts(
            marketingConsent ? 'Agreed to marketing' : 'No marketing consent',
            consentChangedAt && `since ${formatTime(Date.parse(consentChangedAt), timezone, 'D MMM YYYY')}`,
          )}
        />
        {role === 'admin' && (
          <ListRow
            icon={Profile2User}
            tone="neutral"
            title="Merge with a duplicate"
            onPress={() => setMerging(true)}
          />
        )}
      </Group>
      <Section title="Vehicles">
        <OwnedVehicles
          vehicles={vehicles}
          onPick={({ id }) => nav.push('Vehicle', { vehicleId: id })}
          onAdd={() => nav.push('VehicleForm', { customerId })}
        />
      </Section>
      <CustomerHistory customerId={customerId} vehicles={vehicles} />
      <CustomerPicker
        open={merging}
        title="Find the duplicate"
        currentId={customerId}
        onClose={() => setMerging(false)}
        onPick={({ id }) => nav.push('Merge', { customerId, duplicateId: id })}
      />
    </Screen>
  );
}
