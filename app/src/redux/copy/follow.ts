import { sync } from '@studio/core/sync/api';
import { clientOf } from '../link';
import { dropSettledEdits, sendEdits } from '../outbox/actions';
import { remote } from '../remote';
import { sessionSlice } from '../session/slice';
import type { Thunk } from '../store';
import { pageReceived } from './slice';

const POLL_SECONDS = 25;
const RETRY_MS = 2000;

/** Reads one page of changes into the copy. */
export const pullPage =
  (wait: number, signal?: AbortSignal): Thunk<Promise<void>> =>
  async (dispatch, getState, link) => {
    const { cursor } = getState().copy;
    const page = await clientOf(link).call(
      sync,
      { query: { cursor, wait } },
      { signal, timeout: (wait + 20) * 1000 },
    );
    if (getState().copy.cursor !== cursor || page.cursor === cursor) return;
    dispatch(pageReceived(page));
    if (cursor && !page.more) dispatch(remote.util.invalidateTags(['studio']));
    await dispatch(dropSettledEdits());
  };

/** Keeps the copy current until the session ends. */
export const followServer =
  (signal: AbortSignal): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    while (!signal.aborted) {
      try {
        void dispatch(sendEdits());
        await dispatch(pullPage(getState().session.online ? POLL_SECONDS : 0, signal));
        dispatch(sessionSlice.actions.reached(true));
      } catch {
        dispatch(sessionSlice.actions.reached(false));
        await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
      }
    }
  };
