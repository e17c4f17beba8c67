import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, openTab, signIn, tap, test, text } from './support/test';

const API = (url: URL) => !url.pathname.startsWith('/app/');
const soon = (hours: number) =>
  new Date((Math.floor(Date.now() / 86_400_000) + 7) * 86_400_000 + hours * 3_600_000).toISOString();

/** Cuts the API off but leaves the app's own files, which a phone has installed. */
async function goOffline(page: Page) {
  await page.route(API, (route) => route.abort());
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await expect(text(page, /^Offline · synced/)).toBeVisible();
}

async function goOnline(page: Page) {
  await page.unroute(API);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** Returns the keys that the app has stored, after putting `entries` among them. */
const storedKeys = (page: Page, entries: Record<string, string> = {}) =>
  page.evaluate(
    (given) =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open('keyval-store');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('keyval', 'readwrite');
          const store = transaction.objectStore('keyval');
          for (const [key, value] of Object.entries(given)) store.put(value, key);
          const keys = store.getAllKeys();
          transaction.oncomplete = () => resolve(keys.result as string[]);
        };
      }),
    entries,
  );

const copySaved = (page: Page) =>
  expect.poll(() => storedKeys(page)).toContainEqual(expect.stringMatching(/manifest$/));

const patch = (table: string, id: string, set: object, was: object) => ({
  key: randomUUID(),
  label: `Edit ${Object.keys(set).join(' and ')}`,
  request: { method: 'PATCH', url: `/${table}/${id}`, body: { ...set, was } },
  effects: [{ table, id, set }],
});

/** Restarts the app as if it had been closed with these edits unsent. */
async function restartWith(page: Page, userId: string, edits: object[]) {
  await storedKeys(page, { [`outbox/${userId}`]: JSON.stringify({ format: 1, edits }) });
  await page.reload();
}

async function openCustomer(page: Page) {
  await openTab(page, 'Customers');
  await page.getByRole('button', { name: 'Łukasz Wójcik' }).click();
}

async function writeNote(page: Page, note: string) {
  await tap(page, 'Edit customer');
  await page.getByLabel('Pinned note').fill(note);
  await tap(page, 'Save customer');
  await expect(page.getByLabel('Pinned note')).toHaveCount(0);
}

async function goTo(page: Page, instant: string) {
  await tap(page, 'Go to date');
  await page.getByRole('dialog').getByLabel('Date', { exact: true }).fill(instant.slice(0, 10));
  await tap(page, /^Show /);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('an edit shows live on a colleague’s phone', async ({ app, browser, server, studio }) => {
  const colleague = await browser.newPage();
  await signIn(colleague, server, await studio.addEmployee());
  await openCustomer(colleague);
  await openCustomer(app);
  await writeNote(app, 'No wax');
  await expect(text(colleague, 'No wax')).toBeVisible();
  await colleague.close();
});

test('an offline edit survives a restart and merges with a colleague’s', async ({ app, studio }) => {
  const path = `/customers/${studio.customer.id}`;
  await copySaved(app);
  await goOffline(app);
  await openCustomer(app);
  await writeNote(app, 'No wax');
  await studio.admin.patch(path, { email: 'new@example.com' });

  await app.reload();
  await openCustomer(app);
  await expect(text(app, 'No wax')).toBeVisible();
  await expect(text(app, /1 edit waiting/)).toBeVisible();
  await goOnline(app);
  await expect(text(app, /^Offline/)).toBeHidden();
  await expect
    .poll(() => studio.admin.get(path))
    .toMatchObject({ notes: 'No wax', email: 'new@example.com' });
});

test('a day before the copy is not loaded offline, and is fetched online', async ({
  page,
  server,
  studio,
}) => {
  const start = soon(10 - 100 * 24);
  const { id } = await studio.book(start);
  await studio.admin.post(`/bookings/${id}/status`, { status: 'no_show' });
  await signIn(page, server, studio.admin);
  await page.getByRole('tab', { name: 'Calendar' }).waitFor();
  await goOffline(page);
  await goTo(page, start);
  await expect(text(page, 'This day is not loaded')).toBeVisible();
  await goOnline(page);
  await expect(page.getByRole('button', { name: /KR7H219/ })).toBeVisible();
});

test('a damaged copy is rebuilt without touching unsent edits', async ({ app, studio }) => {
  const { admin, customer } = studio;
  await copySaved(app);
  await storedKeys(app, { [`copy/${admin.user.id}/customers/1/0`]: '[{"id' });
  await restartWith(app, admin.user.id, [patch('customers', customer.id, { notes: 'No wax' }, {})]);
  await openCustomer(app);
  await expect(text(app, 'No wax')).toBeVisible();
  await expect.poll(() => admin.get(`/customers/${customer.id}`)).toMatchObject({ notes: 'No wax' });
});

test('a first sync without a connection says so, and carries on when there is one', async ({
  page,
  server,
  studio,
}) => {
  await page.route('**/sync*', (route) => route.abort());
  await signIn(page, server, studio.admin);
  await expect(text(page, 'Cannot reach the server')).toBeVisible();
  await tap(page, 'Try again');
  await page.unroute('**/sync*');
  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible({ timeout: 20_000 });
});

test('a clash shows both sides and holds back only the edit that builds on it', async ({ app, studio }) => {
  const { admin, customer } = studio;
  const path = `/customers/${customer.id}`;
  await admin.patch(path, { notes: 'Pays by card' });
  const clashing = patch('customers', customer.id, { notes: 'Pays cash' }, { notes: null });
  await restartWith(app, admin.user.id, [
    clashing,
    {
      ...patch('customers', customer.id, { notes: 'Cash only' }, { notes: 'Pays cash' }),
      after: [clashing.key],
    },
    patch('customers', customer.id, { name: 'Łukasz Nowak' }, { name: customer.name }),
  ]);
  await tap(app, /1 edit needs attention/);
  await expect(text(app, 'Pays cash')).toBeVisible();
  await expect(text(app, 'Pays by card')).toBeVisible();
  await expect(text(app, 'Held until you settle')).toBeVisible();
  await expect.poll(() => admin.get(path)).toMatchObject({ name: 'Łukasz Nowak', notes: 'Pays by card' });
  await tap(app, 'Keep mine');
  await expect(text(app, 'All settled')).toBeVisible();
  expect(await admin.get(path)).toMatchObject({ notes: 'Cash only' });
});

test('a slot taken meanwhile, a duplicate plate and a deleted record each have a way out', async ({
  app,
  studio,
}) => {
  const { admin, book, vehicle, addCar } = studio;
  const booking = await book(soon(7));
  await book(soon(10));
  const other = await addCar();
  await restartWith(app, admin.user.id, [
    patch('bookings', booking.id, { start: soon(10) }, { start: booking.start }),
    patch('vehicles', other.vehicle.id, { plate: vehicle.plate }, { plate: other.vehicle.plate }),
    patch('customers', randomUUID(), { notes: 'Gone' }, {}),
  ]);
  await tap(app, /3 edits need attention/);
  await expect(text(app, 'Station busy at this time')).toBeVisible();
  await expect(text(app, 'A vehicle with this plate exists already')).toBeVisible();
  await tap(app, /^Move to /);
  await expect.poll(async () => (await admin.get(`/bookings/${booking.id}`)).start > soon(10)).toBe(true);
  await app.getByRole('button', { name: 'Discard my edit' }).last().click();
  await expect(text(app, 'was deleted')).toBeHidden();
  await tap(app, 'Discard my edit');
  await expect(text(app, 'All settled')).toBeVisible();
});

test('check 11: a user disabled with edits waiting is signed out, and the edits wait for their return', async ({
  page,
  server,
  studio,
}) => {
  const { admin, customer } = studio;
  const employee = await studio.addEmployee();
  await signIn(page, server, employee);
  await page.getByRole('tab', { name: 'Calendar' }).waitFor();
  await copySaved(page);
  await goOffline(page);
  await restartWith(page, employee.user.id, [patch('customers', customer.id, { notes: 'Late' }, {})]);
  await expect(text(page, /Offline · synced .* · 1 edit waiting/)).toBeVisible();
  await admin.patch(`/users/${employee.user.id}`, { active: false });
  await goOnline(page);
  await expect(text(page, 'Account disabled')).toBeVisible();
  await expect.poll(async () => (await storedKeys(page)).filter((key) => /^copy/.test(key))).toEqual([]);
  expect(await admin.get(`/customers/${customer.id}`)).toMatchObject({ notes: null });

  await admin.patch(`/users/${employee.user.id}`, { active: true });
  await signIn(page, server, employee);
  await expect.poll(() => admin.get(`/customers/${customer.id}`)).toMatchObject({ notes: 'Late' });
});
