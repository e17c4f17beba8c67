import type { Client } from '../api/client';
import { Unreachable } from '../api/failure';
import type { SavedCopy } from '../services/savedCopy';

/** What belongs to the running session but is not state. Thunks get it as their third argument. */
export type Link = {
  client?: Client;
  savedCopy?: SavedCopy;
  stop?: AbortController;
  /** The current poll, or the pause after a failed one. Aborting it asks the server again at once. */
  attempt?: AbortController;
  restoring?: Promise<void>;
  sending?: Promise<void>;
  savingOutbox?: Promise<void>;
};

export const createLink = (): Link => ({});

export function clientOf(link: Link): Client {
  if (!link.client) throw new Unreachable();
  return link.client;
}
