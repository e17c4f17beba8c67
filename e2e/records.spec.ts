import type { Page } from '@playwright/test';
import { expect, openTab, tap, test, text } from './support/test';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function openCustomer(page: Page) {
  await openTab(page, 'Customers');
  await text(page, 'Łukasz Wójcik')
    .first()
    .click({ position: { x: 4, y: 1 } });
  await expect(heading(page, 'Łukasz Wójcik')).toBeVisible();
}

async function pick(page: Page, name: string) {
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Plate, name or phone').fill(name);
  await sheet.getByRole('button', { name }).click();
}

test('a known phone or plate is offered before a new customer is saved', async ({ app }) => {
  await openTab(app, 'Customers');
  await tap(app, 'Add customer');
  await field(app, 'Name').fill('Marta Wójcik');
  await field(app, 'Phone').fill('512 345 678');
  await expect(text(app, 'Łukasz Wójcik has this phone')).toBeVisible();
  await field(app, 'Plate').fill('kr 7h219');
  await expect(text(app, 'KR7H219 is already on file')).toBeVisible();
  await field(app, 'Plate').fill('wx 4821k');
  await tap(app, 'Save customer');
  await expect(heading(app, 'Marta Wójcik')).toBeVisible();
  await tap(app, /^WX4821K/);
  await tap(app, 'Edit vehicle');
  await field(app, 'Make').fill('sko');
  await tap(app, 'Škoda');
  await tap(app, 'Save vehicle');
  await expect(text(app, 'Škoda · Marta Wójcik')).toBeVisible();
  await tap(app, /^Archive/);
  await expect(text(app, 'Archived. Its history is kept.')).toBeVisible();
});

test('a merge shows what is kept, then leaves one customer', async ({ app, studio }) => {
  const twin = await studio.addCar({ name: 'Luke Voy', phone: '600 100 200' }, { plate: 'WX4821K' });
  await openCustomer(app);
  await tap(app, 'Merge with a duplicate');
  await pick(app, 'Luke Voy');
  await expect(text(app, 'Other phone: +48600100200')).toBeVisible();
  await tap(app, 'Merge customers');
  await expect(heading(app, 'Łukasz Wójcik')).toBeVisible();
  await expect(app.getByRole('button', { name: /^WX4821K/ })).toBeVisible();
  expect((await studio.admin.send('GET', `/customers/${twin.customer.id}`)).status).toBe(404);
});

test('a transferred vehicle keeps its history', async ({ app, studio }) => {
  await studio.admin.post('/customers', { name: 'Anna Nowak' });
  const booking = await studio.book('2020-05-14T10:00:00+02:00');
  for (const status of ['confirmed', 'in_progress', 'ready'])
    await studio.admin.post(`/bookings/${booking.id}/status`, { status });
  await openCustomer(app);
  await tap(app, /^KR7H219/);
  await tap(app, 'Transfer to a new owner');
  await pick(app, 'Anna Nowak');
  await tap(app, 'Transfer');
  await expect(text(app, 'Audi Q5 · Anna Nowak')).toBeVisible();
  await expect(heading(app, '2020')).toBeVisible();
  await expect(text(app, 'Owner then: Łukasz Wójcik')).toBeVisible();
});

test('possible duplicates lead to a merge and then leave the list', async ({ app, studio }) => {
  await studio.admin.post('/customers', { name: 'Luke Voy', phone: '512 345 678' });
  await openTab(app, 'Settings');
  await tap(app, 'Duplicates');
  await tap(app, /Same phone/);
  await tap(app, 'Merge customers');
  await expect(text(app, 'No duplicates found')).toBeVisible();
});
