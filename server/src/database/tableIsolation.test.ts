import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { serverForSuite } from '../testing/suite';
import { busyStudio, rowsOf, studioTables } from '../testing/tenancy';

const server = await serverForSuite();
const { db } = server.services;
const [ours, theirs] = [await busyStudio(server, 'Ours'), await busyStudio(server, 'Theirs')];
const [ourRows, theirRows] = [await rowsOf(server, ours.id), await rowsOf(server, theirs.id)];
const tables = await studioTables(server);

const catalog = async (query: string) => (await db.pool.query(query)).rows;
const asUs = (statement: string) =>
  db.write({ studioId: ours.id }, async ({ tx }) => (await sql.raw(statement).execute(tx)).rows);

const columnNames = (relation: string, numbers: string) => `to_json(array(
  select attname from unnest(${numbers}) with ordinality k (number, place)
  join pg_attribute on attrelid = ${relation} and attnum = number order by place))`;
const foreignKeys = await catalog(`
  select conname as name, conrelid::regclass::text as source, confrelid::regclass::text as target,
    ${columnNames('conrelid', 'conkey')} as columns, ${columnNames('confrelid', 'confkey')} as referenced
  from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);

test('the request role can reach only tables that belong to studios', async () => {
  expect(tables).toEqual(expect.arrayContaining(['studios', 'customers', 'bookings']));
  const reachable = await catalog(`
    select relname from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm')
      and has_table_privilege('studio_app', oid, 'select, insert, update, delete, truncate') order by 1`);
  expect(reachable.map(({ relname }) => relname)).toEqual(tables);
  expect(await catalog(`select rolsuper, rolbypassrls from pg_roles where rolname = 'studio_app'`)).toEqual([
    { rolsuper: false, rolbypassrls: false },
  ]);
});

describe.each(tables)('%s', (table) => {
  test('forces row-level security', async () => {
    expect(
      await catalog(
        `select relrowsecurity, relforcerowsecurity from pg_class where oid = '${table}'::regclass`,
      ),
    ).toEqual([{ relrowsecurity: true, relforcerowsecurity: true }]);
  });

  test('shows a studio its own rows and no others', async () => {
    expect(await asUs(`select studio_id from ${table}`)).toEqual(
      ourRows[table]!.map(() => ({ studioId: ours.id })),
    );
  });

  test('lets no studio change, delete or add another’s rows', async () => {
    const onlyTheirs = `where studio_id = '${theirs.id}' returning 1`;
    expect(await asUs(`update ${table} set studio_id = default ${onlyTheirs}`)).toEqual([]);
    expect(await asUs(`delete from ${table} ${onlyTheirs}`)).toEqual([]);
    const owner = table === 'studios' ? 'id' : 'studio_id';
    await expect(asUs(`insert into ${table} (${owner}) values ('${theirs.id}')`)).rejects.toThrow(
      /row-level security/,
    );
    expect(await rowsOf(server, theirs.id)).toEqual(theirRows);
  });
});

test.each(foreignKeys)('$name stays inside one studio', async ({ source, target, columns, referenced }) => {
  expect([columns[0], referenced[0]]).toEqual(['studio_id', target === 'studios' ? 'id' : 'studio_id']);
  const foreignId = theirRows[target]?.[0]?.[referenced[1]];
  if (!foreignId || ourRows[source]?.length === 0) return;
  const oneRow = `ctid = (select ctid from ${source} limit 1)`;
  // Class 23 is a broken constraint: the key itself, or a copied column that found no row to copy from.
  await expect(
    asUs(`update ${source} set ${columns[1]} = '${foreignId}' where ${oneRow}`),
  ).rejects.toMatchObject({
    code: expect.stringMatching(/^2350[23]$/),
  });
});
