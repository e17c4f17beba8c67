import { SYNCED_TABLES } from '@studio/core/sync/api';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openSavedCopy } from './savedCopy';
import { SHARD_BYTES } from './shards';
import { memoryStorage } from './testing/memoryStorage';

function copyOf(customers: number) {
  const rows = Array.from({ length: customers }, () => ({ id: randomUUID(), notes: 'Żółć '.repeat(40) }));
  const tables = Object.fromEntries(SYNCED_TABLES.map((name) => [name, new Map()]));
  tables.customers = new Map(rows.map((row) => [row.id, row]));
  tables.stations.set('wash', { id: 'wash' });
  return { tables, cursor: 'first', version: 1, generation: 1 };
}

function withOneEdit(copy) {
  const [id] = copy.tables.customers.keys();
  const customers = new Map(copy.tables.customers).set(id, { id, notes: 'Edited' });
  return { ...copy, cursor: 'second', tables: { ...copy.tables, customers } };
}

async function saved(customers: number) {
  const disk = memoryStorage();
  const copy = copyOf(customers);
  const store = openSavedCopy(disk, 'olga');
  await store.save(copy);
  return { disk, copy, store, load: (seen = () => undefined) => openSavedCopy(disk, 'olga').load(seen) };
}

test('20,000 customers fit small shards, and one edit rewrites one of them before the cursor', async () => {
  const { disk, copy, store, load } = await saved(20_000);
  for (const text of disk.values.values()) expect(Buffer.byteLength(text)).toBeLessThan(SHARD_BYTES);
  disk.written.length = 0;
  await store.save(withOneEdit(copy));
  expect(disk.written).toEqual([expect.stringContaining('/customers/'), 'copy/olga/manifest']);
  expect((await load()).tables.customers.size).toBe(20_000);
});

test('the calendar is handed over before the customers', async () => {
  const { copy, load } = await saved(3);
  let first;
  expect(await load((partial) => void (first = partial))).toEqual(copy);
  expect([first.tables.stations.size, first.tables.customers.size, first.cursor]).toEqual([1, 0, undefined]);
});

test('a table that grows is split, and its old shard goes', async () => {
  const { disk, store, load } = await saved(3);
  await store.save(copyOf(4000));
  expect(disk.values.has('copy/olga/customers/1/0')).toBe(false);
  expect((await load()).tables.customers.size).toBe(4000);
});

test.each([
  ['a missing shard', (values) => values.delete('copy/olga/customers/1/0')],
  ['a cut shard', (values) => values.set('copy/olga/stations/1/0', '[{"id')],
  ['another format', (values) => values.set('copy/olga/manifest', '{"format":0}')],
])('%s voids the copy', async (_name, damage) => {
  const { disk, load } = await saved(3);
  damage(disk.values);
  expect(await load()).toBeNull();
});

test('a full disk keeps the old cursor, and a later save catches up', async () => {
  const { disk, copy, store, load } = await saved(3);
  const edited = withOneEdit(copy);
  disk.full = true;
  await expect(store.save(edited)).rejects.toThrow();
  expect(await load()).toEqual(copy);
  disk.full = false;
  await store.save(edited);
  expect(await load()).toEqual(edited);
});

test('nothing is left after a wipe, even with a save under way', async () => {
  const { disk, copy, store } = await saved(3);
  await Promise.all([store.save(withOneEdit(copy)), store.wipe(), store.save(copy)]);
  expect(disk.values.size).toBe(0);
});
