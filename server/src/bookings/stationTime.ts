import { STATION_BUSY } from '@studio/core/bookings/api';
import { nextFreeSlot, SLOT_HORIZON } from '@studio/core/bookings/slots';
import { ruleRefuses } from '@studio/core/contract/problem';
import { LIMITS } from '@studio/core/limits';
import { MINUTE, spanOf, toIso, type Span } from '@studio/core/time';
import type { Tx } from '../database/tables';
import type { Scope } from '../scope';

/** Whatever overlaps a span started after this. The bound lets a btree on `start` serve the query. */
export const earliestStartOverlapping = (time: number): string => toIso(time - LIMITS.bookingMin * MINUTE);

type Claim = { id?: string; stationId: string; start: string; end: string };

async function heldDuring(tx: Tx, { id, stationId }: Claim, span: Span): Promise<Span[]> {
  const held = await tx
    .selectFrom('stationTime')
    .select(['id', 'start', 'end'])
    .where('stationId', '=', stationId)
    .where('start', '>', earliestStartOverlapping(span.start))
    .where('start', '<', toIso(span.end))
    .where('end', '>', toIso(span.start))
    .orderBy('start')
    .execute();
  return held.filter((other) => other.id !== id).map(spanOf);
}

/** Refuses with `station_busy` and the next free slot if something other than the claim itself holds its time. */
export async function requireFreeStation({ tx, studio }: Scope, claim: Claim): Promise<void> {
  const wanted = spanOf(claim);
  if ((await heldDuring(tx, claim, wanted)).length === 0) return;
  const busy = await heldDuring(tx, claim, { start: wanted.start, end: wanted.end + SLOT_HORIZON });
  const slot = nextFreeSlot(wanted, busy, await studio());
  throw ruleRefuses('station_busy', STATION_BUSY, {
    nextFreeSlot: slot && { start: toIso(slot.start), end: toIso(slot.end) },
  });
}
