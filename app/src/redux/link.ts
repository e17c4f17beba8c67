import type { Client } from '../api/client';
import { Unreachable } from '../api/failure';

/** What belongs to the running session but is not state. Thunks get it as their third argument. */
export type Link = { client?: Client; stop?: AbortController; sending?: Promise<void> };

export const createLink = (): Link => ({});

export function clientOf(link: Link): Client {
  if (!link.client) throw new Unreachable();
  return link.client;
}
