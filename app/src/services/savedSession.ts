import type { User } from '@studio/core/users/model';
import type { TokenPair } from '../api/client';
import { readSecret, writeSecret } from '../infrastructure/secrets';

export type SavedSession = { server: string; user: User; tokens: TokenPair };

const KEY = 'session';

export async function loadSession(): Promise<SavedSession | null> {
  return JSON.parse((await readSecret(KEY)) ?? 'null') as SavedSession | null;
}

export const saveSession = (session: SavedSession | null): Promise<void> =>
  writeSecret(KEY, session && JSON.stringify(session));
