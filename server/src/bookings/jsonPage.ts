import { id, instant } from '@studio/core/contract/fields';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { writeCursor } from '../http/paging';

export const bookingPosition = z.tuple([instant, id()]);

export type PageRow = { items: string; more: boolean; start: string; id: string };

/**
 * The statement for one page of bookings after the position ($1, $2), at most $3 of them.
 * It joins their stored JSON, so that neither the database nor this process builds any per request.
 */
export function pageStatement(where: string, order: 'asc' | 'desc', item = 'as_json'): string {
  const sorted = `order by start ${order}, id ${order}`;
  return `
    select coalesce(string_agg(${item}, ',') filter (where n <= $3), '') as items, count(*) > $3 as more,
      max(start) filter (where n = $3) as start, max(id::text) filter (where n = $3) as id
    from (
      select as_json, start, id, row_number() over (${sorted} rows unbounded preceding) as n from bookings
      where (start, id) ${order === 'asc' ? '>' : '<'} ($1, $2) and deleted_at is null and ${where}
      ${sorted} limit $3::int + 1
    ) page`;
}

export function sendBookingPage(reply: FastifyReply, page: PageRow | undefined): FastifyReply {
  const nextCursor = page?.more ? writeCursor([page.start, page.id]) : null;
  return reply
    .type('application/json')
    .send(`{"items":[${page?.items ?? ''}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
