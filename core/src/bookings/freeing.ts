import { MINUTE, spanOf, toIso } from '../time';
import type { Booking } from './model';
import type { BookingStatus } from './status';

/** The booking still holds its station, though no work is being done there. */
export const leavesStationIdle = (status: BookingStatus): boolean =>
  ['no_show', 'ready', 'released'].includes(status);

/** The end that freeing the station at `now` gives, on a whole minute. Null unless the booking is under way. */
export function freedEnd(booking: Pick<Booking, 'start' | 'end'>, now: number): string | null {
  const { start, end } = spanOf(booking);
  const cut = Math.max(start + MINUTE, Math.floor(now / MINUTE) * MINUTE);
  return now > start && cut < end ? toIso(cut) : null;
}
