import type { Booking } from '../bookings/model';
import { LIMITS } from '../limits';
import { MINUTE, overlaps, spanOf, type Span } from '../time';
import type { Occupant } from './occupancy';

export type Move = Span & { occupant: Occupant };
export type PushPlan = {
  /** The late booking's new end. */
  end: number;
  moves: Move[];
  /** Blocked time or started work that the extension runs into, which makes it impossible. */
  obstacle?: Occupant;
};

type Late = Pick<Booking, 'id' | 'stationId' | 'start' | 'end' | 'extensionMin'>;

/** How many more minutes a booking may be extended by. */
export function roomToExtend(booking: Late): number {
  const { start, end } = spanOf(booking);
  return Math.min(LIMITS.extensionMin - booking.extensionMin, LIMITS.bookingMin - (end - start) / MINUTE);
}

/**
 * What has to move for a booking to end `minutes` later. `occupants` come by start. Pushed bookings keep their
 * order and length, move no further than they must, and step over whatever cannot move.
 */
export function planPush(booking: Late, minutes: number, occupants: readonly Occupant[]): PushPlan {
  const was = spanOf(booking);
  const end = was.end + minutes * MINUTE;
  const later = occupants.filter(
    (other) => other.stationId === booking.stationId && other.id !== booking.id && other.end > was.end,
  );
  const fixed = later.filter((other) => !other.movable);
  const obstacle = fixed.find((other) => other.start < end);
  if (obstacle) return { end, moves: [], obstacle };

  const moves: Move[] = [];
  let freeFrom = end;
  for (const occupant of later.filter((other) => other.movable)) {
    if (occupant.start >= freeFrom) break;
    const length = occupant.end - occupant.start;
    let start = freeFrom;
    for (const other of fixed) if (overlaps(other, { start, end: start + length })) start = other.end;
    freeFrom = start + length;
    moves.push({ occupant, start, end: freeFrom });
  }
  return { end, moves };
}
