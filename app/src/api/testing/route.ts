import type { AnswerOf, Endpoint, ParsedOf } from '@studio/core/contract/endpoint';
import type { Records } from './records';

export type Context = { records: Records; userId: string | null; token: string; signal?: AbortSignal };

export type Route = { endpoint: Endpoint; handle: (context: Context, input: never) => unknown };

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (context: Context, input: ParsedOf<E>) => AnswerOf<E> | Promise<AnswerOf<E>>,
): Route {
  return { endpoint, handle };
}
