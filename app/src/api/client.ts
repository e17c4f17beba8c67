import { refresh, type SignedIn } from '@studio/core/auth/api';
import {
  fillPath,
  VERSION_HEADER,
  type AnswerOf,
  type Endpoint,
  type InputOf,
} from '@studio/core/contract/endpoint';
import { problemSchema, Refusal } from '@studio/core/contract/problem';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { Unreachable } from './failure';

export type TokenPair = Pick<SignedIn, 'accessToken' | 'refreshToken'>;

/** A request as plain data, so that it can wait in the outbox. */
export type Request = { method: Endpoint['method']; url: string; query?: unknown; body?: unknown };
export type SendOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'responseType'> & {
  /** Sent as Idempotency-Key. */
  key?: string;
  /** The body of a multipart endpoint. */
  form?: FormData;
};
/** `version` is the studio's change counter after a write, and 0 after a read. */
export type Answer<Data = unknown> = { data: Data; version: number };

export type Connection = {
  server: string;
  tokens?: TokenPair;
  onRefreshed?: (tokens: TokenPair) => Promise<void>;
  /** The server refused the session itself. */
  onEnded?: (reason: 'expired' | 'disabled') => void;
  adapter?: AxiosRequestConfig['adapter'];
};

export type Client = {
  server: string;
  /** Throws a `Refusal` or `Unreachable`. */
  send: (request: Request, options?: SendOptions) => Promise<Answer>;
  call: <E extends Endpoint>(endpoint: E, input: InputOf<E>, options?: SendOptions) => Promise<AnswerOf<E>>;
};

export function requestFor<E extends Endpoint>({ method, path }: E, input: InputOf<E>): Request {
  const { params, query, body } = input as { params?: unknown; query?: unknown; body?: unknown };
  return { method, url: fillPath(path, params), query, body };
}

function answerFrom({ status, data, headers }: AxiosResponse<unknown>): Answer {
  if (status < 300) return { data, version: Number(headers[VERSION_HEADER] ?? 0) };
  const problem = problemSchema.safeParse(data);
  // Anything else came from a proxy or a captive portal, not from the server.
  throw problem.success ? new Refusal(status, problem.data) : new Unreachable();
}

/** A client for one server and at most one session, so that nothing can be sent as another user. */
export function createClient({ server, tokens, onRefreshed, onEnded, adapter }: Connection): Client {
  const http = axios.create({ baseURL: server, timeout: 20_000, validateStatus: null, adapter });
  let refreshing: Promise<void> | undefined;

  function exchange(
    { method, url, query, body }: Request,
    { key, form, ...options }: SendOptions = {},
  ): Promise<AxiosResponse<unknown>> {
    const headers = {
      Authorization: tokens && `Bearer ${tokens.accessToken}`,
      'Idempotency-Key': key,
      'Content-Type': form ? 'multipart/form-data' : body !== undefined && 'application/json',
    };
    return http.request({ ...options, method, url, params: query, data: form ?? body, headers }).catch(() => {
      throw new Unreachable();
    });
  }

  async function renew(refreshToken: string): Promise<void> {
    const renewed = answerFrom(await exchange(requestFor(refresh, { body: { refreshToken } })))
      .data as SignedIn;
    const pair = { accessToken: renewed.accessToken, refreshToken: renewed.refreshToken };
    await onRefreshed?.(pair);
    tokens = pair;
  }

  async function send(request: Request, options?: SendOptions): Promise<Answer> {
    const used = tokens;
    try {
      const response = await exchange(request, options);
      if (response.status !== 401 || !used) return answerFrom(response);
      if (tokens === used)
        await (refreshing ??= renew(used.refreshToken).finally(() => (refreshing = undefined)));
      return answerFrom(await exchange(request, options));
    } catch (error) {
      if (error instanceof Refusal && error.status === 401) onEnded?.('expired');
      if (error instanceof Refusal && error.problem.code === 'account_disabled') onEnded?.('disabled');
      throw error;
    }
  }

  return {
    server,
    send,
    call: async (endpoint, input, options) =>
      (await send(requestFor(endpoint, input), options)).data as AnswerOf<typeof endpoint>,
  };
}
