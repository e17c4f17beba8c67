import type { Block } from '../blocks/model';
import type { Booking } from '../bookings/model';
import { canMoveByHand, holdsStation } from '../bookings/status';
import { spanOf, type Span } from '../time';

/** A booking or a block, as far as planning around it goes. */
export type Occupant = Span & { id: string; stationId: string; name: string; movable: boolean };

type Held = Pick<Booking, 'id' | 'stationId' | 'start' | 'end' | 'status' | 'plate'>;

/** A booking can be called off, or pushed, only until work on it starts. */
export const isWaiting = ({ status }: Pick<Booking, 'status'>): boolean => canMoveByHand(status, 'cancelled');

/** Everything that holds a station's time, by start. */
export function occupantsOf(bookings: readonly Held[], blocks: readonly Block[]): Occupant[] {
  const occupant = (row: Held | Block, name: string, movable: boolean): Occupant => ({
    ...spanOf(row),
    id: row.id,
    stationId: row.stationId,
    name,
    movable,
  });
  return [
    ...bookings
      .filter((row) => holdsStation(row.status))
      .map((row) => occupant(row, row.plate, isWaiting(row))),
    ...blocks.map((row) => occupant(row, row.label, false)),
  ].sort((a, b) => a.start - b.start);
}
