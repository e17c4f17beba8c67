import { Refusal } from '@studio/core/contract/problem';
import { storage } from '../../infrastructure/storage';
import { clientOf } from '../link';
import type { RootState, Thunk } from '../store';
import { outboxSlice, type Edit } from './slice';

const keyFor = (state: RootState): string => `outbox/${state.session.user?.id}`;

export const changeOutbox =
  (change: (edits: Edit[]) => Edit[]): Thunk<Promise<void>> =>
  (dispatch, getState) => {
    dispatch(outboxSlice.actions.replaced(change(getState().outbox)));
    return storage.write([[keyFor(getState()), JSON.stringify(getState().outbox)]]);
  };

export const loadOutbox = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const [saved] = await storage.read([keyFor(getState())]);
  dispatch(outboxSlice.actions.replaced(JSON.parse(saved ?? '[]') as Edit[]));
};

export const dropSettledEdits = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const settled = ({ appliedAt = Infinity }: Edit): boolean => appliedAt <= getState().copy.version;
  if (getState().outbox.some(settled))
    await dispatch(changeOutbox((edits) => edits.filter((edit) => !settled(edit))));
};

/** Sends the waiting edits one at a time, in order, and stops at the first that gets no verdict. */
export const sendEdits = (): Thunk<Promise<void>> => (dispatch, getState, link) => {
  async function drain(): Promise<void> {
    const edit = getState().outbox.find(({ appliedAt, problem }) => appliedAt === undefined && !problem);
    if (!edit) return;
    const client = clientOf(link);
    const outcome = await client.send(edit.request, { key: edit.key }).then(
      ({ version }) => ({ appliedAt: version }),
      (error: unknown) => {
        if (error instanceof Refusal && [400, 404, 409].includes(error.status))
          return { problem: error.problem };
        throw error;
      },
    );
    if (link.client !== client) return;
    await dispatch(
      changeOutbox((edits) =>
        edits.map((other) => (other.key === edit.key ? { ...other, ...outcome } : other)),
      ),
    );
    await dispatch(dropSettledEdits());
    return drain();
  }
  return (link.sending = (link.sending ?? Promise.resolve()).then(drain).catch(() => undefined));
};
