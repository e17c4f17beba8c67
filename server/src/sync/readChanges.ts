import { OPEN_STATUSES } from '@studio/core/bookings/status';
import { LIMITS } from '@studio/core/limits';
import { SYNCED_TABLES, type SyncPage } from '@studio/core/sync/api';
import { DAY, toIso } from '@studio/core/time';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Tx } from '../database/tables';
import { readCursor, writeCursor } from '../http/paging';

const PAGE_ROWS = 2000;
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const SOURCES = [...SYNCED_TABLES, 'tombstones'] as const;
type Source = (typeof SOURCES)[number];

/**
 * A round reads, table by table, the rows stamped after `since` and up to `until`.
 * A row that changes meanwhile gets a later stamp, and so falls to the next round.
 */
const round = z.object({ until: z.int(), source: z.enum(SOURCES), version: z.int(), id: z.guid() });
const position = z.object({ epoch: z.string(), since: z.int(), round: round.optional() });
type Round = z.output<typeof round>;

function readSource(
  tx: Tx,
  since: number,
  { until, source, version, id }: Round,
  limit: number,
  windowStart: string,
): Promise<{ id: string; version: number }[]> {
  const firstRound = since === 0;
  return tx
    .selectFrom(source as 'bookings')
    .selectAll()
    .where(sql<boolean>`(version, id) > (${version}, ${id})`)
    .where('version', '<=', until)
    .$if(source !== 'tombstones', (query) => query.where('deletedAt', 'is', null))
    .$if(firstRound && source === 'blocks', (query) => query.where('end', '>', windowStart))
    .$if(firstRound && source === 'bookings', (query) =>
      query.where((row) => row.or([row('end', '>', windowStart), row('status', 'in', OPEN_STATUSES)])),
    )
    .orderBy('version')
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** One page of what changed after the cursor. Without a cursor, or with one from another epoch, a full copy begins. */
export async function readChanges(tx: Tx, epoch: string, cursor: string | undefined): Promise<SyncPage> {
  const { version: latest } = await tx
    .selectFrom('changeCounters')
    .select('version')
    .executeTakeFirstOrThrow();
  const given = readCursor(cursor, position);
  const reset = given?.epoch !== epoch || given.since > latest;
  const { since, round: resumed } = reset ? { since: 0, round: undefined } : given;
  const until = resumed?.until ?? latest;
  const windowStart = toIso(Date.now() - LIMITS.copyWindowDays * DAY);

  const found: Partial<Record<Source, unknown[]>> = {};
  let stoppedAt: Round | undefined;
  let room = PAGE_ROWS;
  const sources =
    until === since
      ? []
      : SOURCES.slice(resumed ? SOURCES.indexOf(resumed.source) : 0, since === 0 ? -1 : undefined);
  for (const source of sources) {
    const from = resumed?.source === source ? resumed : { until, source, version: since, id: LAST_ID };
    const rows = await readSource(tx, since, from, room, windowStart);
    const last = rows.at(-1);
    if (!last) continue;
    found[source] = rows;
    room -= rows.length;
    if (room === 0) {
      stoppedAt = { until, source, version: last.version, id: last.id };
      break;
    }
  }

  const { tombstones = [], ...rows } = found;
  const version = stoppedAt ? since : until;
  return {
    cursor: writeCursor({ epoch, since: version, round: stoppedAt }),
    more: stoppedAt !== undefined || until < latest,
    reset,
    version,
    windowStart,
    rows: rows as SyncPage['rows'],
    removed: tombstones as SyncPage['removed'],
  };
}
