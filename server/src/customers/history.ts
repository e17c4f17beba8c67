import type { PageQuery } from '@studio/core/contract/paging';
import { notFound } from '@studio/core/contract/problem';
import { customerHistory, vehicleHistory } from '@studio/core/customers/history';
import type { FastifyReply } from 'fastify';
import { bookingPosition, pageStatement, sendBookingPage, type PageRow } from '../bookings/jsonPage';
import type { Api } from '../http/api';
import { callerOf } from '../http/authenticate';
import { readCursor } from '../http/paging';

const PAGE = 50;
const NEWEST = ['infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff'];
const WITH_KIND = `'{"kind":"booking",' || substr(as_json, 2)`;

type Owner = 'customer' | 'vehicle';
type HistoryRequest = {
  params: { id: string };
  query: PageQuery & { vehicleId?: string };
  reply: FastifyReply;
};

/** Gives no row at all if the owner does not exist. */
const statementFor = (owner: Owner): string =>
  `${pageStatement(`${owner}_id = $4 and vehicle_id = coalesce($5, vehicle_id)`, 'desc', WITH_KIND)}
    having exists (select from ${owner}s o where o.id = $4 and o.deleted_at is null)`;

export function addHistoryRoutes(api: Api): void {
  function historyOf(owner: Owner): (request: HistoryRequest) => Promise<FastifyReply> {
    const statement = statementFor(owner);
    return async ({ params, query: { cursor, limit = PAGE, vehicleId }, reply }) => {
      const values = [
        ...(readCursor(cursor, bookingPosition) ?? NEWEST),
        limit,
        params.id,
        vehicleId ?? null,
      ];
      const [page] = await api.services.db.readOnce<PageRow>(callerOf(reply.request), statement, values);
      if (!page) throw notFound(owner);
      return sendBookingPage(reply, page);
    };
  }

  api.exchange(customerHistory, historyOf('customer'));
  api.exchange(vehicleHistory, historyOf('vehicle'));
}
