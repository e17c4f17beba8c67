import { Refusal } from '@studio/core/contract/problem';
import { newId } from '../../infrastructure/ids';
import { clientOf } from '../link';
import type { Thunk } from '../store';
import { nextToSend } from './order';
import { changeOutbox } from './persist';
import { replaceEdit, type Revision } from './revisions';
import type { Edit } from './slice';

/** Refusals of the edit itself. After any other failure it is sent again. */
const VERDICTS = [400, 403, 404, 409, 413, 422];

/** Forgets the edits that the copy has caught up with, or all sent ones if the server's history began again. */
export const dropSettledEdits =
  (historyReset = false): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const settled = ({ appliedAt }: Edit): boolean =>
      appliedAt !== undefined && (historyReset || appliedAt <= getState().copy.version);
    if (getState().outbox.some(settled))
      await dispatch(changeOutbox((edits) => edits.filter((edit) => !settled(edit)), { evenUnsaved: true }));
  };

/** Sends the waiting edits one at a time, in order, and stops at the first that gets no verdict. */
export const sendEdits = (): Thunk<Promise<void>> => (dispatch, getState, link) => {
  async function drain(): Promise<void> {
    const edit = nextToSend(getState().outbox);
    if (!edit) return;
    const client = clientOf(link);
    const outcome = await client.send(edit.request, { key: edit.key }).then(
      ({ version }) => ({ appliedAt: version }),
      (error: unknown) => {
        if (error instanceof Refusal && VERDICTS.includes(error.status)) return { problem: error.problem };
        throw error;
      },
    );
    if (link.client !== client) return;
    await dispatch(
      changeOutbox(
        (edits) => edits.map((other) => (other.key === edit.key ? { ...other, ...outcome } : other)),
        {
          evenUnsaved: true,
        },
      ),
    );
    await dispatch(dropSettledEdits());
    return drain();
  }
  return (link.sending = (link.sending ?? Promise.resolve()).then(drain).catch(() => undefined));
};

/** Settles a refused edit: sends a revision of it in its place or, without one, gives it up. */
export const settleEdit =
  (refused: Edit, revision: Revision | null): Thunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(
      changeOutbox((edits) => replaceEdit(edits, refused, revision && { ...revision, key: newId() })),
    );
    void dispatch(sendEdits());
  };
