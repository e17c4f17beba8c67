import { listBookingChanges } from '@studio/core/bookings/api';
import { bookingSchema, type Booking, type BookingChange } from '@studio/core/bookings/model';
import { STATUS_LABEL } from '@studio/core/bookings/status';
import { formatMoney } from '@studio/core/money';
import { formatTime } from '@studio/core/time';
import { joinParts } from '@studio/core/wording';
import type { ReactElement } from 'react';
import { Group } from '../../../components/Group';
import { ListRow } from '../../../components/ListRow';
import { Loaded } from '../../../components/Loaded';
import { Section } from '../../../components/Section';
import { Txt } from '../../../components/Txt';
import { useStudio, useTable } from '../../../hooks/copy';
import { useRemote } from '../../../hooks/remote';

const someFields = bookingSchema.partial();

function sideOf({ changes }: BookingChange, side: 'from' | 'to'): Partial<Booking> {
  return (
    someFields.safeParse(
      Object.fromEntries(Object.entries(changes).map(([field, change]) => [field, change[side]])),
    ).data ?? {}
  );
}

export function ChangeLog({ booking }: { booking: Booking }): ReactElement {
  const log = useRemote(listBookingChanges, { params: { id: booking.id } });
  const zone = useStudio().timezone;
  const users = useTable('users');
  const stations = useTable('stations');
  const when = (time: string): string => formatTime(Date.parse(time), zone);
  const byline = (userId: string | null, at: string): string =>
    joinParts(users.get(userId ?? '')?.name, when(at));

  function describe(change: BookingChange): string {
    const [from, to] = [sideOf(change, 'from'), sideOf(change, 'to')];
    const lines = [
      to.status && STATUS_LABEL[to.status],
      from.start && to.start && `Moved from ${when(from.start)} to ${when(to.start)}`,
      !to.start && from.end && to.end && `End changed from ${when(from.end)} to ${when(to.end)}`,
      to.stationId && `Moved to ${stations.get(to.stationId)?.name ?? 'another station'}`,
      to.services && `Services: ${to.services.map((line) => line.name).join(', ')}`,
      from.total && to.total && `Price changed from ${formatMoney(from.total)} to ${formatMoney(to.total)}`,
      to.customerId && 'Customer changed',
      to.vehicleId && 'Vehicle changed',
      to.notes !== undefined && 'Notes changed',
      to.seriesId && 'Set to repeat',
    ];
    return lines.filter(Boolean).join('\n') || 'Edited';
  }

  return (
    <Section title="History">
      <Loaded remote={log}>
        {({ items }) => (
          <Group>
            {items.map((change) => (
              <ListRow
                key={change.id}
                title={<Txt>{describe(change)}</Txt>}
                detail={byline(change.userId, change.at)}
              />
            ))}
            <ListRow title={<Txt>Booked</Txt>} detail={byline(booking.createdBy, booking.createdAt)} />
          </Group>
        )}
      </Loaded>
    </Section>
  );
}
