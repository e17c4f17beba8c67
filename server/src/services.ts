import { openTokens, type Tokens } from './auth/tokens';
import type { Config } from './config';
import { openDatabase, type Database } from './database/open';

/** What routes, jobs and commands work with. */
export type Services = { config: Config; db: Database; tokens: Tokens; close: () => Promise<void> };

export async function openServices(config: Config): Promise<Services> {
  const db = await openDatabase(config);
  return { config, db, tokens: await openTokens(db), close: db.close };
}
