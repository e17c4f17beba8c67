import { DAY, toIso } from '@studio/core/time';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { serverForSuite } from '../testing/suite';

const server = await serverForSuite();
const after = ({ cursor }, wait = 0) => `/sync?cursor=${encodeURIComponent(cursor)}&wait=${wait}`;
const ids = (rows = []) => rows.map(({ id }) => id);

test('a full copy is followed by changes only', async () => {
  const { admin, customer } = await server.studio();
  const first = await admin.get('/sync');
  expect(first).toMatchObject({ reset: true, more: false, rows: { customers: [{ id: customer.id }] } });
  expect(await admin.get(after(first))).toMatchObject({ cursor: first.cursor, reset: false });

  await admin.patch(`/customers/${customer.id}`, { notes: 'No wax' });
  const next = await admin.get(after(first));
  expect(next.rows.customers).toMatchObject([{ notes: 'No wax' }]);
  expect(next.rows.stations).toBeUndefined();
  expect(next.version).toBeGreaterThan(first.version);
});

test('a large studio comes in pages, calendar first, and misses no change made between them', async () => {
  const { admin, id, customer } = await server.studio();
  await server.services.db.write({ studioId: id }, ({ tx }) =>
    tx
      .insertInto('customers')
      .values(
        Array.from({ length: 2100 }, (_, n) => ({ studioId: id, name: `N ${n}`, preferredChannel: 'sms' })),
      )
      .execute(),
  );
  let page = await admin.get('/sync');
  expect(page).toMatchObject({ more: true, version: 0 });
  expect(page.rows.stations).toHaveLength(2);
  await admin.patch(`/customers/${customer.id}`, { name: 'Renamed meanwhile' });

  const names = new Map();
  for (; ; page = await admin.get(after(page))) {
    for (const row of page.rows.customers ?? []) names.set(row.id, row.name);
    if (!page.more) break;
  }
  expect(names.size).toBe(2101);
  expect(names.get(customer.id)).toBe('Renamed meanwhile');
});

test('a full copy leaves out finished bookings from before its window, but not open ones', async () => {
  const { admin, book } = await server.studio();
  const daysAgo = (days: number) => toIso((Math.floor(Date.now() / DAY) - days) * DAY);
  const [old, open, recent] = [await book(daysAgo(100)), await book(daysAgo(90)), await book(daysAgo(10))];
  for (const { id } of [old, recent]) await admin.post(`/bookings/${id}/status`, { status: 'cancelled' });
  const { rows, windowStart } = await admin.get('/sync');
  expect(ids(rows.bookings).sort()).toEqual(ids([open, recent]).sort());
  expect(open.end < windowStart && windowStart < recent.start).toBe(true);
});

test('a waiting poll answers when its own studio changes, and no other', async () => {
  const [mine, other] = [await server.studio(), await server.studio()];
  const poll = mine.admin.get(after(await mine.admin.get('/sync'), 50));
  await other.addCar();
  expect(await Promise.race([poll, sleep(300, 'still waiting')])).toBe('still waiting');
  await mine.admin.patch(`/customers/${mine.customer.id}`, { notes: 'No wax' });
  expect(ids((await poll).rows.customers)).toEqual([mine.customer.id]);
});

test('a poll without a change ends with the same cursor', async () => {
  const { admin } = await server.studio();
  const first = await admin.get('/sync');
  expect(await admin.get(after(first, 1))).toMatchObject({ cursor: first.cursor, more: false, removed: [] });
});

test('more waiting polls than database connections block no write, and all hear of it', async () => {
  const { admin, customer } = await server.studio();
  const first = await admin.get('/sync');
  const polls = Array.from({ length: 40 }, () => admin.get(after(first, 50)));
  await sleep(300);
  await admin.patch(`/customers/${customer.id}`, { notes: 'No wax' });
  for (const page of await Promise.all(polls)) expect(ids(page.rows.customers)).toEqual([customer.id]);
});

test('a cursor that is ahead of the server starts a full copy', async () => {
  const [busy, quiet] = [await server.studio(), await server.emptyStudio()];
  const page = await quiet.admin.get(after(await busy.admin.get('/sync')));
  expect(page).toMatchObject({ reset: true, rows: { studios: [{ id: quiet.id }] } });
  expect(page.rows.customers).toBeUndefined();
});

test('an edit that is sent twice is applied once', async () => {
  const { admin, customer } = await server.studio();
  const path = `/customers/${customer.id}`;
  const send = () => admin.send('PATCH', path, { notes: 'First' }, { 'idempotency-key': 'one' });
  await send();
  await admin.patch(path, { notes: 'Second' });
  expect((await send()).status).toBe(200);
  expect(await admin.get(path)).toMatchObject({ notes: 'Second' });
});
