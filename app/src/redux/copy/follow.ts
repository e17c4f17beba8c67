import { sync } from '@studio/core/sync/api';
import { onConnectionChange } from '../../infrastructure/connectivity';
import { clientOf } from '../link';
import { dropSettledEdits, sendEdits } from '../outbox/actions';
import { nextToSend } from '../outbox/order';
import { remote } from '../remote';
import { sessionSlice } from '../session/slice';
import type { Thunk } from '../store';
import { saveCopy } from './persist';
import { caughtUp, pageReceived } from './slice';

const POLL_SECONDS = 25;
/** A shorter poll while an edit is stuck, since each round of the loop sends it again. */
const RESEND_SECONDS = 3;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 8000;

/** Reads one page of changes into the copy. */
export const pullPage =
  (wait: number, signal?: AbortSignal): Thunk<Promise<void>> =>
  async (dispatch, getState, link) => {
    await link.restoring;
    const client = clientOf(link);
    const { cursor } = getState().copy;
    const page = await client.call(
      sync,
      { query: { cursor, wait } },
      { signal, timeout: (wait + 20) * 1000 },
    );
    if (link.client !== client || getState().copy.cursor !== cursor) return;
    if (page.cursor !== cursor) {
      dispatch(pageReceived(page));
      if (cursor && !page.more) dispatch(remote.util.invalidateTags(['studio']));
    }
    if (!page.more) dispatch(caughtUp(Date.now()));
    await dispatch(saveCopy());
    await dispatch(dropSettledEdits(page.reset && cursor !== undefined));
  };

/** Asks the server now, without waiting for the current poll or pause to end. */
export const reconnect = (): Thunk => (_dispatch, _getState, link) => link.attempt?.abort();

function pause(milliseconds: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, milliseconds);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Keeps the copy current until the session ends. */
export const followServer =
  (signal: AbortSignal): Thunk<Promise<void>> =>
  async (dispatch, getState, link) => {
    const stopWatching = onConnectionChange(() => dispatch(reconnect()));
    let wait = 0;
    let retryMs = FIRST_RETRY_MS;
    while (!signal.aborted) {
      const attempt = (link.attempt = new AbortController()).signal;
      try {
        void dispatch(sendEdits());
        await dispatch(pullPage(wait, attempt));
        if (!getState().session.online) {
          dispatch(sessionSlice.actions.reached(true));
          dispatch(remote.util.invalidateTags(['studio']));
        }
        wait = nextToSend(getState().outbox) ? RESEND_SECONDS : POLL_SECONDS;
        retryMs = FIRST_RETRY_MS;
      } catch {
        wait = 0;
        if (attempt.aborted) continue;
        dispatch(sessionSlice.actions.reached(false));
        await pause(retryMs, attempt);
        retryMs = Math.min(retryMs * 2, LAST_RETRY_MS);
      }
    }
    stopWatching();
  };
