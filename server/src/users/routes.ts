import {
  createPasswordLink,
  createUser,
  getMe,
  listUsers,
  updateMe,
  updateUser,
} from '@studio/core/users/api';
import { issuePasswordLink } from '../auth/passwordLinks';
import { findRow, requireRow, updateRow } from '../database/rows';
import type { Api } from '../http/api';
import { pageOfAll } from '../http/paging';
import { explainTakenEmail, insertUser, requireAnotherAdmin } from './accounts';

export function addUserRoutes(api: Api): void {
  api.route(listUsers, async ({ tx }, { query }) =>
    pageOfAll(
      await tx
        .selectFrom('users')
        .selectAll()
        .where('deletedAt', 'is', null)
        .orderBy('name')
        .orderBy('id')
        .execute(),
      query,
    ),
  );

  api.route(createUser, async (scope, { body }) => {
    const user = (await findRow(scope.tx, 'users', body.id)) ?? (await insertUser(scope.tx, body));
    return { ...user, inviteUrl: await issuePasswordLink(scope, user) };
  });

  api.route(updateUser, async ({ tx }, { params, body }) => {
    const user = await requireRow(tx, 'users', params.id);
    if (user.role === 'admin' && (body.active === false || body.role === 'employee'))
      await requireAnotherAdmin(tx, user.id);
    // Sessions outlive a deactivation, so that their phones are told why. They must not come back to life.
    if (body.active && !user.active) await tx.deleteFrom('sessions').where('userId', '=', user.id).execute();
    if (body.email && body.email !== user.email) {
      await tx.updateTable('credentials').set({ linkHash: null }).where('userId', '=', user.id).execute();
    }
    return updateRow(tx, 'users', user.id, body).catch(explainTakenEmail);
  });

  api.route(createPasswordLink, async (scope, { params }) => {
    const user = await requireRow(scope.tx, 'users', params.id);
    return { ...user, inviteUrl: await issuePasswordLink(scope, user) };
  });

  api.route(getMe, ({ tx, user }) => requireRow(tx, 'users', user.id));

  api.route(updateMe, ({ tx, user }, { body }) => updateRow(tx, 'users', user.id, body));
}
