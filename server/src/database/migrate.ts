import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type pg from 'pg';
import { MIGRATIONS_DIR } from '../paths';

const MIGRATION_LOCK = 7_310_001;

/** Applies the migrations that the database lacks, all or none. Servers that start together take turns. */
export async function migrate(pool: pg.Pool): Promise<void> {
  const known = (await readdir(MIGRATIONS_DIR)).sort();
  const client = await pool.connect();
  try {
    await client.query('begin');
    await client.query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await client.query(
      'create table if not exists migrations (name text primary key, applied_at timestamptz not null default now())',
    );
    const applied = (await client.query<{ name: string }>('select name from migrations')).rows.map(
      ({ name }) => name,
    );
    if (applied.some((name) => !known.includes(name))) {
      throw new Error(
        'This data was written by a newer version of detailing-studio. Upgrade it to open the data.',
      );
    }
    for (const name of known.filter((file) => !applied.includes(file))) {
      await client.query(await readFile(join(MIGRATIONS_DIR, name), 'utf8'));
      await client.query('insert into migrations (name) values ($1)', [name]);
    }
    await client.query('commit');
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}
