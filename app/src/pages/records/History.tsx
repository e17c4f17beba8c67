import type { Booking } from '@studio/core/bookings/model';
import { byYear, customerHistory, joinHistory, vehicleHistory } from '@studio/core/customers/history';
import { formatMoney } from '@studio/core/money';
import { formatTime } from '@studio/core/time';
import { joinParts } from '@studio/core/wording';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Loading } from '../../components/Loading';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { Txt } from '../../components/Txt';
import { useIsPending, useRow, useStudio } from '../../hooks/copy';
import { useNav } from '../../hooks/navigation';
import { useRemotePages } from '../../hooks/remote';
import { useHeldBookings, type Subject } from './hooks';

type HistoryProps = {
  subject: Subject;
  /** What tells one row from the others, such as its plate. */
  remark: (booking: Booking) => string | false;
};

function HistoryRow({ booking, remark }: { booking: Booking; remark: string | false }): ReactElement {
  const nav = useNav();
  const { timezone } = useStudio();
  const station = useRow('stations', booking.stationId);
  const start = Date.parse(booking.start);
  return (
    <ListRow
      leading={
        <View style={styles.date}>
          <Txt kind="caption">{formatTime(start, timezone, 'MMM')}</Txt>
          <Txt kind="heading">{formatTime(start, timezone, 'D')}</Txt>
        </View>
      }
      title={booking.services.map(({ name }) => name).join(' + ')}
      detail={joinParts(remark, station?.name, formatMoney(booking.total))}
      trailing={<StatusBadge status={booking.status} />}
      onPress={() => nav.push('BookingDetail', { bookingId: booking.id })}
    />
  );
}

/** Bookings by year. Without a connection it shows the ones that the phone holds, and says so. */
export function History({ subject, remark }: HistoryProps): ReactElement {
  const { customerId, vehicleId } = subject;
  const { timezone } = useStudio();
  const id = subject.customerId === undefined ? subject.vehicleId : subject.customerId;
  const unsent = useIsPending(id);
  const ofCustomer = useRemotePages(
    customerHistory,
    customerId ? { params: { id }, query: { vehicleId } } : null,
  );
  const ofVehicle = useRemotePages(vehicleHistory, customerId ? null : { params: { id }, query: {} });
  const { data, problem, retry, loadMore } = customerId ? ofCustomer : ofVehicle;
  const bookings = joinHistory(data ?? [], useHeldBookings(subject), loadMore !== undefined);
  const failed = problem !== undefined && !(unsent && problem.code === 'not_found');
  return (
    <>
      {byYear(bookings, timezone).map(([year, rows]) => (
        <Section key={year} title={year}>
          <Group>
            {rows.map((booking) => (
              <HistoryRow key={booking.id} booking={booking} remark={remark(booking)} />
            ))}
          </Group>
        </Section>
      ))}
      {failed && (
        <Notice
          tone="neutral"
          text={problem.code === 'unreachable' ? 'Older history needs a connection.' : problem.message}
        >
          <Chip label="Try again" onPress={retry} />
        </Notice>
      )}
      {!data && !problem && <Loading />}
      {data && bookings.length === 0 && (
        <EmptyState icon={Calendar} title="No history yet" text="Book a visit and it will show here." />
      )}
      {loadMore && <Button kind="link" label="Show older" onPress={loadMore} />}
    </>
  );
}

const styles = StyleSheet.create({ date: { minWidth: 38, alignItems: 'center' } });
