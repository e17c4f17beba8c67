import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Tables, Tx } from './tables';

const MOST_PREPARED = 600;
const LONGEST_PREPARED = 6000;
const names = new Map<string, string>();

/** Names a statement, so that each connection parses and plans it once. */
export function prepared(text: string, values: readonly unknown[]): pg.QueryConfig {
  if (
    !names.has(text) &&
    values.length > 0 &&
    text.length <= LONGEST_PREPARED &&
    names.size < MOST_PREPARED
  ) {
    names.set(text, `s${names.size}`);
  }
  return { name: names.get(text), text, values: values as unknown[] };
}

const camelCase = new CamelCasePlugin({ maintainNestedObjectKeys: true });
const builders = new WeakMap<pg.ClientBase, Tx>();

/** The query builder that runs everything on this one connection. */
export function builderFor(client: pg.ClientBase): Tx {
  let builder = builders.get(client);
  if (!builder) {
    const connection = {
      query: (text: string, values: readonly unknown[]) => client.query(prepared(text, values)),
      release: () => undefined,
    } as unknown as PostgresPoolClient;
    const pool = { connect: () => Promise.resolve(connection), end: () => Promise.resolve() };
    builder = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [camelCase] });
    builders.set(client, builder);
  }
  return builder;
}
