import { ACCOUNT_DISABLED, login, logout, NO_ACCOUNT, refresh, type SignedIn } from '@studio/core/auth/api';
import { DONE } from '@studio/core/contract/endpoint';
import { Refusal } from '@studio/core/contract/problem';
import type { User } from '@studio/core/users/model';
import { newId, type Records } from './records';
import { route, type Route } from './route';

export type Sessions = { routes: Route[]; userOf: (accessToken: string) => User };

/** Sign-in for accounts that all have the given password. */
export function createSessions(records: Records, password: string): Sessions {
  let sessions: SignedIn[] = [];

  function requireActive(user: User): User {
    if (!user.active) throw new Refusal(403, { code: 'account_disabled', message: ACCOUNT_DISABLED });
    return user;
  }

  function holderOf(kind: 'accessToken' | 'refreshToken', token: string): User {
    const session = sessions.find((candidate) => candidate[kind] === token);
    if (!session) throw new Refusal(401, { code: 'unauthorized', message: 'Sign in again' });
    return requireActive(records.require('users', session.user.id));
  }

  function start(user: User): SignedIn {
    const session = { accessToken: newId(), refreshToken: newId(), user };
    sessions.push(session);
    return session;
  }

  return {
    userOf: (accessToken) => holderOf('accessToken', accessToken),
    routes: [
      route(login, (_context, { body }) => {
        const user = records.all('users').find(({ email }) => email === body.email);
        if (!user || body.password !== password)
          throw new Refusal(401, { code: 'invalid_credentials', message: NO_ACCOUNT });
        return start(requireActive(user));
      }),
      route(refresh, (_context, { body }) => start(holderOf('refreshToken', body.refreshToken))),
      route(logout, ({ token }) => {
        sessions = sessions.filter(({ accessToken }) => accessToken !== token);
        return DONE;
      }),
    ],
  };
}
