import type { Snapshot } from '../../services/savedCopy';
import { sessionSlice } from '../session/slice';
import type { Thunk } from '../store';
import { copyRestored, type CopyState } from './slice';

/** Reads the stored copy, the calendar first. A damaged one leaves no cursor, so the server sends it afresh. */
export const restoreCopy = (): Thunk<Promise<void>> => async (dispatch, _getState, link) => {
  const { savedCopy } = link;
  const show = (snapshot: Snapshot | null | undefined): void => {
    if (snapshot && link.savedCopy === savedCopy) dispatch(copyRestored(snapshot as CopyState));
  };
  show(await savedCopy?.load(show));
};

/** Never throws: the app works on from memory, and the banner reports the failure. */
export const saveCopy = (): Thunk<Promise<void>> => async (dispatch, getState, link) => {
  const failed = await link.savedCopy?.save(getState().copy).then(
    () => false,
    () => true,
  );
  if (failed !== undefined) dispatch(sessionSlice.actions.copySaveFailed(failed));
};
