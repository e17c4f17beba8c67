import { id, instant } from '@studio/core/contract/fields';
import type { Page, PageQuery } from '@studio/core/contract/paging';
import { customerHistory, vehicleHistory, type HistoryItem } from '@studio/core/customers/history';
import { sql } from 'kysely';
import { z } from 'zod';
import { requireRow } from '../database/rows';
import type { Tx } from '../database/tables';
import type { Api } from '../http/api';
import { readCursor, toPage } from '../http/paging';

const PAGE = 50;
const position = z.tuple([instant, id()]);

async function readHistory(
  tx: Tx,
  { customerId, vehicleId, cursor, limit = PAGE }: PageQuery & { customerId?: string; vehicleId?: string },
): Promise<Page<HistoryItem>> {
  const after = readCursor(cursor, position);
  let query = tx.selectFrom('bookings').selectAll().where('deletedAt', 'is', null);
  if (customerId) query = query.where('customerId', '=', customerId);
  if (vehicleId) query = query.where('vehicleId', '=', vehicleId);
  if (after) query = query.where(sql<boolean>`(start, id) < (${after[0]}, ${after[1]})`);
  const rows = await query
    .orderBy('start', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const items = rows.map((row) => ({ ...row, kind: 'booking' as const }));
  return toPage(items, limit, (last) => [last.start, last.id]);
}

export function addHistoryRoutes(api: Api): void {
  api.route(customerHistory, async ({ tx }, { params, query }) => {
    await requireRow(tx, 'customers', params.id);
    return readHistory(tx, { ...query, customerId: params.id });
  });

  api.route(vehicleHistory, async ({ tx }, { params, query }) => {
    await requireRow(tx, 'vehicles', params.id);
    return readHistory(tx, { ...query, vehicleId: params.id });
  });
}
