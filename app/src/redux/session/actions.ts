import { ACCOUNT_DISABLED, login, logout } from '@studio/core/auth/api';
import { createClient } from '../../api/client';
import { storage } from '../../infrastructure/storage';
import { openSavedCopy } from '../../services/savedCopy';
import { loadSession, saveSession, type SavedSession } from '../../services/savedSession';
import { followServer } from '../copy/follow';
import { restoreCopy } from '../copy/persist';
import { expireOutbox, loadOutbox, sweepOutboxes } from '../outbox/persist';
import { remote } from '../remote';
import type { Thunk } from '../store';
import { sessionSlice } from './slice';

const NOTICES = { expired: 'Your session ended. Sign in again.', disabled: ACCOUNT_DISABLED };

type Ending = { notice?: string; disabled?: boolean };

/** The copy always goes. Unsent edits go out when the same user next signs in. */
const endSession =
  ({ notice, disabled }: Ending): Thunk<Promise<void>> =>
  async (dispatch, getState, link) => {
    const { user } = getState().session;
    const { savedCopy } = link;
    link.stop?.abort();
    link.attempt?.abort();
    link.client = link.savedCopy = link.sending = undefined;
    dispatch(sessionSlice.actions.ended(notice ?? null));
    dispatch(remote.util.resetApiState());
    await Promise.allSettled([
      saveSession(null),
      savedCopy?.wipe(),
      user && disabled ? expireOutbox(user.id) : undefined,
    ]);
  };

const startSession =
  (session: SavedSession): Thunk<Promise<void>> =>
  async (dispatch, _getState, link) => {
    const { signal } = (link.stop = new AbortController());
    link.client = createClient({
      ...session,
      onRefreshed: async (tokens) => (signal.aborted ? undefined : saveSession({ ...session, tokens })),
      onEnded: (reason) =>
        void (
          signal.aborted || dispatch(endSession({ notice: NOTICES[reason], disabled: reason === 'disabled' }))
        ),
    });
    dispatch(sessionSlice.actions.started({ user: session.user, server: session.server }));
    link.savedCopy = openSavedCopy(storage, session.user.id);
    link.restoring = dispatch(loadOutbox(session.user.id)).then(() => dispatch(restoreCopy()));
    await link.restoring;
    void dispatch(followServer(signal));
  };

export const restoreSession = (): Thunk<Promise<void>> => async (dispatch) => {
  const session = await loadSession();
  await dispatch(session ? startSession(session) : endSession({}));
  await sweepOutboxes().catch(() => undefined);
};

export const signIn =
  (server: string, body: { email: string; password: string }): Thunk<Promise<void>> =>
  async (dispatch) => {
    const { user, ...tokens } = await createClient({ server }).call(login, { body });
    await sweepOutboxes(user.id);
    await saveSession({ server, user, tokens });
    await dispatch(startSession({ server, user, tokens }));
  };

export const signOut =
  (): Thunk<Promise<void>> =>
  (dispatch, _getState, { client }) => {
    client?.call(logout, {}).catch(() => undefined);
    return dispatch(endSession({}));
  };
