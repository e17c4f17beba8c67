import { join } from 'node:path';
import type pg from 'pg';
import type { Config } from '../config';
import { openChangeFeed, type ChangeFeed } from './changeFeed';
import { migrate } from './migrate';
import { createPool } from './pool';
import { createTransactions, type Transactions } from './transactions';

export type Database = Transactions & { pool: pg.Pool; changes: ChangeFeed; close: () => Promise<void> };

/** Connects to `DATABASE_URL`, or opens the embedded database, and brings its tables up to date. */
export async function openDatabase({ DATABASE_URL, DATA_DIR }: Config): Promise<Database> {
  const embedded = DATABASE_URL
    ? undefined
    : await (await import('./embedded')).openEmbedded(join(DATA_DIR, 'database'));
  const pool = createPool({
    pipeline: true,
    ...(embedded?.poolConfig ?? { connectionString: DATABASE_URL, max: 10, connectionTimeoutMillis: 10_000 }),
  });
  const changes = openChangeFeed(DATABASE_URL);
  const close = async (): Promise<void> => {
    await changes.close();
    await pool.end();
    await embedded?.close();
  };
  try {
    await migrate(pool);
  } catch (error) {
    await close();
    throw error;
  }
  return { ...createTransactions(pool, changes.announce), pool, changes, close };
}
