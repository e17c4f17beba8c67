import { listBookings } from '@studio/core/bookings/api';
import { id, instant } from '@studio/core/contract/fields';
import { LIMITS } from '@studio/core/limits';
import { z } from 'zod';
import type { Api } from '../http/api';
import { callerOf } from '../http/authenticate';
import { readCursor, writeCursor } from '../http/paging';
import { earliestStartOverlapping } from './stationTime';

const position = z.tuple([instant, id()]);
const FIRST_ID = '00000000-0000-0000-0000-000000000000';

// Joins each booking's stored JSON, so that neither the database nor this process builds any per request.
const PAGE = `
  select coalesce(string_agg(as_json, ',') filter (where n <= $5), '') as items, count(*) > $5 as more,
    max(start) filter (where n = $5) as start, max(id::text) filter (where n = $5) as id
  from (
    select as_json, start, id, row_number() over (order by start, id rows unbounded preceding) as n from bookings
    where (start, id) > ($1, $2) and start < $4 and "end" > $3 and deleted_at is null
    order by start, id limit $5::int + 1
  ) page`;
type PageRow = { items: string; more: boolean; start: string; id: string };

export function addBookingListRoute(api: Api): void {
  api.exchange(listBookings, async ({ query: { from, to, cursor, limit = LIMITS.page }, request, reply }) => {
    const after = readCursor(cursor, position) ?? [earliestStartOverlapping(Date.parse(from)), FIRST_ID];
    const [page] = await api.services.db.readOnce<PageRow>(callerOf(request), PAGE, [
      ...after,
      from,
      to,
      limit,
    ]);
    const nextCursor = page?.more ? writeCursor([page.start, page.id]) : null;
    return reply
      .type('application/json')
      .send(`{"items":[${page?.items}],"nextCursor":${JSON.stringify(nextCursor)}}`);
  });
}
