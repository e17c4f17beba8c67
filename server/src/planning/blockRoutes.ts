import { blockInput, createBlock, removeBlock, updateBlock } from '@studio/core/blocks/api';
import { refuseClashes } from '@studio/core/contract/edits';
import { DONE } from '@studio/core/contract/endpoint';
import { badInput, fieldMessages } from '@studio/core/contract/problem';
import { toIso } from '@studio/core/time';
import { requireFreeStation } from '../bookings/stationTime';
import { findRow, requireRow, updateRow } from '../database/rows';
import type { Api } from '../http/api';
import { requireActiveStation } from './stations';

export function addBlockRoutes(api: Api): void {
  api.route(createBlock, async (scope, { body }) => {
    const earlier = await findRow(scope.tx, 'blocks', body.id);
    if (earlier) return earlier;
    await requireActiveStation(scope.tx, body.stationId);
    await requireFreeStation(scope, body);
    return scope.tx.insertInto('blocks').values(body).returningAll().executeTakeFirstOrThrow();
  });

  api.route(updateBlock, async (scope, { params, body: { was, ...edit } }) => {
    const block = await requireRow(scope.tx, 'blocks', params.id);
    refuseClashes(block, edit, was);
    const wanted = blockInput.safeParse({ ...block, ...edit });
    if (!wanted.success) throw badInput(fieldMessages(wanted.error.issues));
    await requireActiveStation(scope.tx, wanted.data.stationId);
    await requireFreeStation(scope, wanted.data);
    return updateRow(scope.tx, 'blocks', block.id, edit);
  });

  api.route(removeBlock, async ({ tx }, { params }) => {
    await updateRow(tx, 'blocks', params.id, { deletedAt: toIso(Date.now()) });
    return DONE;
  });
}
