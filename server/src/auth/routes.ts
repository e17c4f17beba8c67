import { acceptInvite, changePassword, login, logout, refresh } from '@studio/core/auth/api';
import { DONE } from '@studio/core/contract/endpoint';
import { badInput } from '@studio/core/contract/problem';
import type { Api } from '../http/api';
import { callerOf } from '../http/authenticate';
import { inStudio } from '../scope';
import { limitAttempts } from './attempts';
import { redeemPasswordLink } from './passwordLinks';
import { addPasswordPage } from './passwordPage';
import { hashPassword, passwordMatches, setPassword } from './passwords';
import { wrongCredentials } from './refusals';
import { refreshSession, startSession } from './sessions';

export function addAuthRoutes(api: Api): void {
  const { services } = api;
  // Counted for each account at each address, so one person's typos lock out nobody else in the studio.
  const guesses = limitAttempts(10);

  api.exchange(login, async ({ body, request }) => {
    const guesser = `${request.ip} ${body.email}`;
    guesses.count(guesser);
    const account = await services.db.acrossStudios((tx) =>
      tx
        .selectFrom('users as u')
        .innerJoin('credentials as c', (join) =>
          join.onRef('c.studioId', '=', 'u.studioId').onRef('c.userId', '=', 'u.id'),
        )
        .select(['u.studioId', 'u.id', 'c.passwordHash'])
        .where('u.email', '=', body.email)
        .executeTakeFirst(),
    );
    if (!(await passwordMatches(account?.passwordHash, body.password)) || !account) throw wrongCredentials();
    guesses.forget(guesser);
    return inStudio(services, account.studioId, 'read', (scope) => startSession(scope, account.id));
  });

  api.exchange(refresh, ({ body }) => refreshSession(services, body.refreshToken));

  api.exchange(acceptInvite, ({ body }) => redeemPasswordLink(services, body.token, body.password));

  api.exchange(logout, async ({ request, write }) => {
    await write(({ tx }) =>
      tx.deleteFrom('sessions').where('id', '=', callerOf(request).sessionId).execute(),
    );
    return DONE;
  });

  // Not `writeAnswer`: a stored answer would keep a fast hash of both passwords.
  api.exchange(changePassword, async ({ body, request, read, write }) => {
    const { userId, sessionId } = callerOf(request);
    guesses.count(sessionId);
    const stored = await read(({ tx }) =>
      tx.selectFrom('credentials').select('passwordHash').where('userId', '=', userId).executeTakeFirst(),
    );
    if (!(await passwordMatches(stored?.passwordHash, body.currentPassword))) {
      throw badInput({ currentPassword: 'This is not your current password' });
    }
    const passwordHash = await hashPassword(body.password);
    await write(({ tx }) => setPassword(tx, userId, passwordHash, sessionId));
    return DONE;
  });

  addPasswordPage(api);
}
