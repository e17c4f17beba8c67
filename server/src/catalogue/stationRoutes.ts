import { OPEN_STATUSES } from '@studio/core/bookings/status';
import { DONE } from '@studio/core/contract/endpoint';
import { ruleRefuses } from '@studio/core/contract/problem';
import { createStation, listStations, orderStations, updateStation } from '@studio/core/stations/api';
import { countOf } from '@studio/core/wording';
import { sql } from 'kysely';
import { findRow, updateRow } from '../database/rows';
import type { Tx } from '../database/tables';
import type { Api } from '../http/api';
import { pageOfAll } from '../http/paging';

async function requireNoOpenBookings(tx: Tx, stationId: string): Promise<void> {
  const { open } = await tx
    .selectFrom('bookings')
    .select((row) => row.fn.countAll<number>().as('open'))
    .where('stationId', '=', stationId)
    .where('status', 'in', OPEN_STATUSES)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (open > 0)
    throw ruleRefuses(
      'station_in_use',
      `This station has ${countOf(open, 'open booking')}. Move or finish them first.`,
    );
}

export function addStationRoutes(api: Api): void {
  api.route(listStations, async ({ tx }, { query }) =>
    pageOfAll(
      await tx.selectFrom('stations').selectAll().orderBy('sortOrder').orderBy('id').execute(),
      query,
    ),
  );

  api.route(createStation, async ({ tx }, { body }) => {
    const sortOrder = body.sortOrder ?? sql<number>`(select coalesce(max(sort_order) + 1, 0) from stations)`;
    return (
      (await findRow(tx, 'stations', body.id)) ??
      tx
        .insertInto('stations')
        .values({ ...body, sortOrder })
        .returningAll()
        .executeTakeFirstOrThrow()
    );
  });

  api.route(updateStation, async ({ tx }, { params, body }) => {
    if (body.active === false) await requireNoOpenBookings(tx, params.id);
    return updateRow(tx, 'stations', params.id, body);
  });

  api.route(orderStations, async ({ tx }, { body }) => {
    for (const [sortOrder, id] of body.ids.entries()) await updateRow(tx, 'stations', id, { sortOrder });
    return DONE;
  });
}
