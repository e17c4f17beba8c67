import { listBookings } from '@studio/core/bookings/api';
import { id, instant } from '@studio/core/contract/fields';
import { LIMITS } from '@studio/core/limits';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Api } from '../http/api';
import { readCursor, toPage } from '../http/paging';
import { earliestStartOverlapping } from './stationTime';

const position = z.tuple([instant, id()]);
const FIRST_ID = '00000000-0000-0000-0000-000000000000';

export function addBookingListRoute(api: Api): void {
  api.route(listBookings, async ({ tx }, { query: { from, to, cursor, limit = LIMITS.page } }) => {
    const [start, afterId] = readCursor(cursor, position) ?? [
      earliestStartOverlapping(Date.parse(from)),
      FIRST_ID,
    ];
    const rows = await tx
      .selectFrom('bookings')
      .selectAll()
      .where(sql<boolean>`(start, id) > (${start}, ${afterId})`)
      .where('start', '<', to)
      .where('end', '>', from)
      .where('deletedAt', 'is', null)
      .orderBy('start')
      .orderBy('id')
      .limit(limit + 1)
      .execute();
    return toPage(rows, limit, (last) => [last.start, last.id]);
  });
}
