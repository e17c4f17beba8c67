import { readSecret, writeSecret } from '../infrastructure/secrets';

// Kept beside the session, where clearing the cached data does not reach it.
const KEY = 'lastServer';

/** The address of the last successful sign-in, or an empty string. */
export const loadLastServer = async (): Promise<string> => (await readSecret(KEY).catch(() => null)) ?? '';

export const saveLastServer = (server: string): Promise<void> => writeSecret(KEY, server);
