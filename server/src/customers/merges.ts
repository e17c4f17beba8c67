import { badInput } from '@studio/core/contract/problem';
import { mergeCustomer, mergedDetails } from '@studio/core/customers/merge';
import { toIso } from '@studio/core/time';
import { requireRow, updateRow } from '../database/rows';
import type { Tx } from '../database/tables';
import type { Api } from '../http/api';

/** The id itself or, if that customer was merged, the id of the record that was kept. */
export async function keptCustomerId(tx: Tx, id: string): Promise<string> {
  const merge = await tx
    .selectFrom('customerMerges')
    .select('keptId')
    .where('id', '=', id)
    .executeTakeFirst();
  return merge?.keptId ?? id;
}

export function addMergeRoute(api: Api): void {
  api.route(mergeCustomer, async ({ tx }, { params, body: { duplicateId } }) => {
    if (duplicateId === params.id) throw badInput({ duplicateId: 'Choose a different customer' });
    const kept = await requireRow(tx, 'customers', params.id);
    if ((await keptCustomerId(tx, duplicateId)) === kept.id) return kept;
    const duplicate = await requireRow(tx, 'customers', duplicateId);

    for (const table of ['vehicles', 'bookings'] as const)
      await tx
        .updateTable(table)
        .set({ customerId: kept.id })
        .where('customerId', '=', duplicateId)
        .execute();
    await tx
      .updateTable('customerMerges')
      .set({ keptId: kept.id })
      .where('keptId', '=', duplicateId)
      .execute();
    await tx.insertInto('customerMerges').values({ id: duplicateId, keptId: kept.id }).execute();
    await updateRow(tx, 'customers', duplicateId, {
      name: '',
      phone: null,
      email: null,
      notes: null,
      deletedAt: toIso(Date.now()),
    });
    return updateRow(tx, 'customers', kept.id, mergedDetails(kept, duplicate));
  });
}
