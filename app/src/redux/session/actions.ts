import { ACCOUNT_DISABLED, login, logout } from '@studio/core/auth/api';
import { createClient } from '../../api/client';
import { loadSession, saveSession, type SavedSession } from '../../services/savedSession';
import { followServer } from '../copy/follow';
import { loadOutbox } from '../outbox/actions';
import type { Thunk } from '../store';
import { sessionSlice } from './slice';

const NOTICES = { expired: 'Your session ended. Sign in again.', disabled: ACCOUNT_DISABLED };

const endSession =
  (notice: string | null): Thunk<Promise<void>> =>
  async (dispatch, _getState, link) => {
    link.stop?.abort();
    link.client = undefined;
    dispatch(sessionSlice.actions.ended(notice));
    await saveSession(null);
  };

const startSession =
  (session: SavedSession): Thunk<Promise<void>> =>
  async (dispatch, _getState, link) => {
    const { signal } = (link.stop = new AbortController());
    link.client = createClient({
      ...session,
      onRefreshed: async (tokens) => (signal.aborted ? undefined : saveSession({ ...session, tokens })),
      onEnded: (reason) => void (signal.aborted || dispatch(endSession(NOTICES[reason]))),
    });
    dispatch(sessionSlice.actions.started({ user: session.user, server: session.server }));
    await dispatch(loadOutbox());
    void dispatch(followServer(signal));
  };

export const restoreSession = (): Thunk<Promise<void>> => async (dispatch) => {
  const session = await loadSession();
  await dispatch(session ? startSession(session) : endSession(null));
};

export const signIn =
  (server: string, body: { email: string; password: string }): Thunk<Promise<void>> =>
  async (dispatch) => {
    const { user, ...tokens } = await createClient({ server }).call(login, { body });
    await saveSession({ server, user, tokens });
    await dispatch(startSession({ server, user, tokens }));
  };

export const signOut =
  (): Thunk<Promise<void>> =>
  (dispatch, _getState, { client }) => {
    client?.call(logout, {}).catch(() => undefined);
    return dispatch(endSession(null));
  };
