import { STATION_BUSY, updateBooking } from '@studio/core/bookings/api';
import type { Booking } from '@studio/core/bookings/model';
import { holdsStation } from '@studio/core/bookings/status';
import { placementOf, type Placement } from '@studio/core/calendar/drag';
import { formatSpan, type StationTime } from '@studio/core/calendar/layout';
import { changesTo } from '@studio/core/contract/edits';
import { fitsOpeningHours } from '@studio/core/studios/hours';
import { overlaps, spanOf } from '@studio/core/time';
import { joinParts } from '@studio/core/wording';
import { problemOf } from '../../../api/failure';
import { toast } from '../../../components/toast';
import { useStudio, useTable } from '../../../hooks/copy';
import { useAppDispatch } from '../../../hooks/store';
import { queueEdit } from '../../../redux/writes';

export type Reschedule = {
  /** The plate or the blocked time that is in the way, if any. */
  obstacle: (booking: Booking, to: Placement) => string | undefined;
  drop: (booking: Booking, to: Placement) => void;
};

export function useReschedule(): Reschedule {
  const dispatch = useAppDispatch();
  const studio = useStudio();
  const bookings = useTable('bookings');
  const blocks = useTable('blocks');
  const stations = useTable('stations');

  function obstacle({ id }: Booking, to: Placement): string | undefined {
    const wanted = spanOf(to);
    const inTheWay = (row: StationTime): boolean =>
      row.id !== id && row.stationId === to.stationId && overlaps(spanOf(row), wanted);
    return (
      [...bookings.values()].find((row) => holdsStation(row.status) && inTheWay(row))?.plate ??
      [...blocks.values()].find(inTheWay)?.label
    );
  }

  const where = (to: Placement): string =>
    `${formatSpan(spanOf(to), studio.timezone)}, ${stations.get(to.stationId)?.name}`;

  function save({ id, plate }: Booking, from: Placement, to: Placement): Promise<void> {
    const { end, ...fields } = to;
    const { set, was } = changesTo(from, fields);
    return dispatch(
      queueEdit(
        updateBooking,
        { params: { id }, body: { ...set, was } },
        {
          label: `Move ${plate} to ${where(to)}`,
          effects: [{ table: 'bookings', id, set: { ...set, end } }],
        },
      ),
    );
  }

  function drop(booking: Booking, to: Placement): void {
    const blocker = obstacle(booking, to);
    if (blocker !== undefined) return toast(`${STATION_BUSY}: ${blocker}`, { tone: 'danger' });
    const from = placementOf(booking);
    const showFailure = (error: unknown): void => toast(problemOf(error).message, { tone: 'danger' });
    const undo = { label: 'Undo', onPress: () => void save(booking, to, from).catch(showFailure) };
    const warning = !fitsOpeningHours(spanOf(to), studio) && 'Outside opening hours';
    save(booking, from, to).then(
      () => toast(joinParts(`${booking.plate} is now ${where(to)}`, warning), { action: undo }),
      showFailure,
    );
  }

  return { obstacle, drop };
}
