import { createService, listServices, updateService } from '@studio/core/services/api';
import { findRow, updateRow } from '../database/rows';
import type { Api } from '../http/api';
import { pageOfAll } from '../http/paging';

export function addServiceRoutes(api: Api): void {
  api.route(listServices, async ({ tx }, { query }) =>
    pageOfAll(await tx.selectFrom('services').selectAll().orderBy('name').orderBy('id').execute(), query),
  );

  api.route(
    createService,
    async ({ tx }, { body }) =>
      (await findRow(tx, 'services', body.id)) ??
      tx.insertInto('services').values(body).returningAll().executeTakeFirstOrThrow(),
  );

  api.route(updateService, ({ tx }, { params, body }) => updateRow(tx, 'services', params.id, body));
}
