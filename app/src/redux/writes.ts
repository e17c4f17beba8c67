import type { AnswerOf, Endpoint, InputOf } from '@studio/core/contract/endpoint';
import { requestFor, type SendOptions } from '../api/client';
import { newId } from '../infrastructure/ids';
import { pullPage, reconnect } from './copy/follow';
import { clientOf } from './link';
import { sendEdits } from './outbox/actions';
import { nextToSend, prerequisitesOf } from './outbox/order';
import { changeOutbox } from './outbox/persist';
import type { Edit } from './outbox/slice';
import type { Thunk } from './store';

/**
 * A write that works offline. It resolves once it is saved on the phone, shows at once through its `effects`,
 * and is sent in order. If the server refuses it, it is listed under Needs attention. Throws if the disk is full.
 */
export const queueEdit =
  <E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    shown: Pick<Edit, 'label' | 'effects'>,
  ): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const edit = { key: newId(), request: requestFor(endpoint, input), ...shown };
    await dispatch(changeOutbox((edits) => [...edits, { ...edit, after: prerequisitesOf(edit, edits) }]));
    // A failed send is the first sign of a lost connection: a waiting poll would take much longer to tell.
    void dispatch(sendEdits()).then(() => nextToSend(getState().outbox) && dispatch(reconnect()));
  };

/**
 * A write that needs a connection. Waiting edits go first, and the copy has the result when it resolves.
 * Throws a `Refusal` or `Unreachable`.
 */
export const submit =
  <E extends Endpoint>(endpoint: E, input: InputOf<E>, options?: SendOptions): Thunk<Promise<AnswerOf<E>>> =>
  async (dispatch, getState, link) => {
    await dispatch(sendEdits());
    const { data, version } = await clientOf(link).send(requestFor(endpoint, input), options);
    if (getState().copy.version < version) await dispatch(pullPage(0)).catch(() => undefined);
    return data as AnswerOf<E>;
  };

/** One request whose answer is not cached, such as an export. */
export const ask =
  <E extends Endpoint>(endpoint: E, input: InputOf<E>, options?: SendOptions): Thunk<Promise<AnswerOf<E>>> =>
  (_dispatch, _getState, link) =>
    clientOf(link).call(endpoint, input, options);
