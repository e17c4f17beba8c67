import { refuseClashes } from '@studio/core/contract/edits';
import { createCustomer, getCustomer, updateCustomer } from '@studio/core/customers/api';
import { lateEdit } from '@studio/core/customers/merge';
import { defaultChannel } from '@studio/core/customers/model';
import { requirePhone } from '@studio/core/customers/phones';
import { toIso } from '@studio/core/time';
import { findRow, requireRow, updateRow } from '../database/rows';
import type { Api } from '../http/api';
import { addHistoryRoutes } from './history';
import { addMergeRoute, keptCustomerId } from './merges';

export function addCustomerRoutes(api: Api): void {
  addHistoryRoutes(api);
  addMergeRoute(api);

  api.route(createCustomer, async ({ tx, studio }, { body }) => {
    const values = {
      ...body,
      phone: requirePhone(body.phone, (await studio()).country),
      preferredChannel: body.preferredChannel ?? defaultChannel(body),
      consentChangedAt: body.marketingConsent ? toIso(Date.now()) : null,
    };
    return (
      (await findRow(tx, 'customers', body.id)) ??
      tx.insertInto('customers').values(values).returningAll().executeTakeFirstOrThrow()
    );
  });

  api.route(getCustomer, ({ tx }, { params }) => requireRow(tx, 'customers', params.id));

  api.route(updateCustomer, async ({ tx, studio }, { params, body: { was, ...fields } }) => {
    const customer = await requireRow(tx, 'customers', await keptCustomerId(tx, params.id));
    const changes = {
      ...fields,
      ...(fields.phone && { phone: requirePhone(fields.phone, (await studio()).country) }),
    };
    const late = customer.id !== params.id;
    if (!late) refuseClashes(customer, changes, was);
    const consentChanged = changes.marketingConsent === !customer.marketingConsent;
    return updateRow(tx, 'customers', customer.id, {
      ...(late ? lateEdit(customer, changes, was) : changes),
      ...(consentChanged && { consentChangedAt: toIso(Date.now()) }),
    });
  });
}
