import type { AnswerOf, Endpoint, InputOf } from '@studio/core/contract/endpoint';
import { requestFor, type SendOptions } from '../api/client';
import { newId } from '../infrastructure/ids';
import { pullPage } from './copy/follow';
import { clientOf } from './link';
import { changeOutbox, sendEdits } from './outbox/actions';
import type { Edit } from './outbox/slice';
import type { Thunk } from './store';

/**
 * A write that works offline. It resolves once it is saved on the phone, shows at once through its `effects`,
 * and is sent in order. If the server refuses it, it is listed under Needs attention.
 */
export const queueEdit =
  <E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    shown: Pick<Edit, 'label' | 'effects'>,
  ): Thunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(
      changeOutbox((edits) => [...edits, { key: newId(), request: requestFor(endpoint, input), ...shown }]),
    );
    void dispatch(sendEdits());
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
