import { expect, test } from 'vitest';
import { inStudio } from '../scope';
import type { TestStudio } from '../testing/server';
import { serverForSuite } from '../testing/suite';

const server = await serverForSuite();
const namesIn = (page: { items: { name: string }[] }) => page.items.map(({ name }) => name);
const search = async ({ admin }: Pick<TestStudio, 'admin'>, q: string) =>
  namesIn(await admin.get(`/customers?q=${encodeURIComponent(q)}`));

test('finds by phone, name, typo and plate, and takes signs as text', async () => {
  const studio = await server.studio();
  await studio.addCar({ name: "Pat O'Brien" });
  for (const q of [
    '+48 512',
    '0048512',
    '512-345',
    '5678',
    'lukasz',
    'wojcik luk',
    'Wojcki',
    'kr 7h2',
    'KR-7H219',
    '7H2I9',
  ])
    expect(await search(studio, q), q).toEqual(['Łukasz Wójcik']);
  for (const q of ['%', '_', '\\']) expect(await search(studio, q), q).toEqual([]);
  expect(await search(studio, "O'Brien")).toEqual(["Pat O'Brien"]);
});

test('follows edits and deletions, and keeps studios apart', async () => {
  const studio = await server.studio();
  expect(await search(studio, 'lukasz')).toHaveLength(1);
  expect(await search(await server.emptyStudio(), 'lukasz')).toEqual([]);

  await studio.admin.patch(`/customers/${studio.customer.id}`, { name: 'Marta Lis' });
  expect(await search(studio, 'kr7')).toEqual(['Marta Lis']);

  await inStudio(server.services, studio.id, 'write', ({ tx }) =>
    tx.updateTable('customers').set({ deletedAt: new Date().toISOString() }).execute(),
  );
  expect(await search(studio, 'kr7')).toEqual([]);
});

test('pages A–Z without repeats while customers are added', async () => {
  const { admin } = await server.emptyStudio();
  for (const name of ['Zofia', 'Łucja', 'adam', 'Maria']) await admin.post('/customers', { name });
  const first = await admin.get('/customers?limit=2');
  await admin.post('/customers', { name: 'Beata' });
  const second = await admin.get(`/customers?limit=2&cursor=${first.nextCursor}`);
  expect([namesIn(first), namesIn(second), second.nextCursor]).toEqual([
    ['adam', 'Łucja'],
    ['Maria', 'Zofia'],
    null,
  ]);
  expect((await admin.send('GET', '/customers?cursor=nonsense')).status).toBe(400);
});
