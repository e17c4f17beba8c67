import type { Booking } from '@studio/core/bookings/model';
import { badInput } from '@studio/core/contract/problem';
import { occupantsOf, type Occupant } from '@studio/core/planning/occupancy';
import { earliestStartOverlapping } from '../bookings/stationTime';
import { requireRow } from '../database/rows';
import type { Tx } from '../database/tables';

export async function requireActiveStation(tx: Tx, stationId: string): Promise<void> {
  const station = await requireRow(tx, 'stations', stationId);
  if (!station.active) throw badInput({ stationId: 'This station is deactivated' });
}

/** What holds a booking's station from that booking on. */
export async function occupantsFrom(tx: Tx, { stationId, start }: Booking): Promise<Occupant[]> {
  const since = earliestStartOverlapping(Date.parse(start));
  const [bookings, blocks] = await Promise.all([
    tx
      .selectFrom('bookings')
      .select(['id', 'stationId', 'start', 'end', 'status', 'plate'])
      .where('stationId', '=', stationId)
      .where('start', '>', since)
      .where('deletedAt', 'is', null)
      .execute(),
    tx
      .selectFrom('blocks')
      .selectAll()
      .where('stationId', '=', stationId)
      .where('start', '>', since)
      .where('deletedAt', 'is', null)
      .execute(),
  ]);
  return occupantsOf(bookings, blocks);
}
