import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function onTestServer(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * Settings for an empty data directory and database. With TEST_DATABASE_URL the database is a new one on that
 * PostgreSQL server; otherwise it is embedded, copied from the migrated template if the test run made one.
 */
export async function scratchSettings({ embedded = !process.env.TEST_DATABASE_URL } = {}) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'studio-test-'));
  const removeDir = () => rm(DATA_DIR, { recursive: true, force: true });
  if (embedded) {
    if (process.env.TEST_TEMPLATE_DIR) await cp(process.env.TEST_TEMPLATE_DIR, DATA_DIR, { recursive: true });
    return { env: { DATA_DIR } as Record<string, string>, remove: removeDir };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onTestServer(`create database ${name}`);
  const DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL!), { pathname: `/${name}` }).href;
  return {
    env: { DATA_DIR, DATABASE_URL } as Record<string, string>,
    remove: () => Promise.all([removeDir(), onTestServer(`drop database ${name} with (force)`)]),
  };
}
