import type { Page } from '@playwright/test';
import { addDays, dayOf, MINUTE, timeAt, toIso } from '../core/src/time';
import type { TestStudio } from '../server/src/testing/server';
import { expect, signIn, tap, test, text } from './support/test';

const ZONE = 'Europe/Warsaw';
const DAY = addDays(dayOf(Date.now(), ZONE), 3);
const at = (hour: number, minute = 0) => toIso(timeAt(DAY, hour * 60 + minute, ZONE));
const block = (page: Page, plate: string) => page.getByRole('button', { name: new RegExp(plate) });
const stored = async (admin: TestStudio['admin']) => (await admin.get('/sync')).rows.bookings ?? [];

async function chooseWashAt(page: Page, clock: string, day = DAY) {
  await page.getByRole('checkbox', { name: /Premium wash/ }).click();
  await page.getByLabel('Date', { exact: true }).fill(day);
  await page.getByLabel('Start time').fill(clock);
}

async function searchCar(page: Page, typed: string) {
  await tap(page, 'New booking');
  await tap(page, /Choose a car/);
  await page.getByRole('dialog').getByLabel('Plate, name or phone').fill(typed);
}

async function startBooking(page: Page, clock: string, day = DAY) {
  await searchCar(page, 'kr 7h2');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /KR7H219/ })
    .click();
  await chooseWashAt(page, clock, day);
}

test('check 2: the first customer, vehicle and booking', async ({ page, server }) => {
  const { admin } = await server.emptyStudio();
  const station = await admin.post('/stations', { name: 'Wash 1' });
  await admin.post('/services', { name: 'Premium wash', durationMin: 90, price: '180', vatRate: '23' });
  await signIn(page, server, admin);
  await searchCar(page, 'Anna Nowak');
  await tap(page, /as a new customer/);
  await tap(page, 'Add customer and vehicle');
  await expect(text(page, 'Enter the plate')).toBeVisible();
  await page.getByLabel('Plate', { exact: true }).fill('wx 4821k');
  await page.getByLabel('Phone', { exact: true }).fill('601 234 567');
  await tap(page, 'Add customer and vehicle');
  await expect(page.getByRole('dialog')).toBeHidden();
  await chooseWashAt(page, '10:00');
  await expect(text(page, 'Ends 11:30')).toBeVisible();
  await tap(page, /Save booking/);
  await expect(text(page, '10:00–11:30')).toBeVisible();
  await expect(block(page, 'WX4821K')).toHaveAccessibleName(/Wash 1/);
  expect(await stored(admin)).toMatchObject([
    { stationId: station.id, start: at(10), end: at(11, 30), customerName: 'Anna Nowak' },
  ]);
});

test('check 3: an overlap is refused and 11:30 is suggested', async ({ app, studio }) => {
  await studio.book(at(10));
  await startBooking(app, '11:00');
  await expect(app.getByRole('alert')).toContainText('KR7H219 is in Wash 1 from 10:00 until 11:30');
  await Promise.all([app.waitForResponse((answer) => answer.status() === 409), tap(app, /Save booking/)]);
  await expect(app.getByRole('alert')).toContainText('Station busy at this time');
  expect(await stored(studio.admin)).toHaveLength(1);
  await tap(app, 'Next free: 11:30');
  await tap(app, /Save booking/);
  await expect(text(app, '11:30–13:00')).toBeVisible();
});

test('another station is one tap away, and the same car twice warns', async ({ app, studio }) => {
  await studio.book(at(10));
  await startBooking(app, '10:00');
  await tap(app, 'Wash 2 at 10:00');
  await expect(text(app, 'This car is already booked then')).toBeVisible();
  await tap(app, /Save booking/);
  await expect(block(app, 'KR7H219')).toHaveCount(2);
});

test('a summer-time booking is stored in the studio’s zone, after a refusal offline', async ({
  app,
  studio,
}) => {
  await startBooking(app, '10:00', '2037-03-30');
  await app.context().setOffline(true);
  await tap(app, /Save booking/);
  await expect(text(app, 'New bookings need a connection')).toBeVisible();
  await app.context().setOffline(false);
  await tap(app, /Save booking/);
  await expect(text(app, '10:00–11:30')).toBeVisible();
  expect(await stored(studio.admin)).toMatchObject([{ start: '2037-03-30T08:00:00.000Z' }]);
});

test('a walk-in is booked by plate, edited and taken to ready', async ({ app, studio }) => {
  await searchCar(app, 'po 55a10');
  await tap(app, /as a new customer/);
  await tap(app, 'Walk-in: plate only');
  await chooseWashAt(app, '10:00');
  await tap(app, /Save booking/);
  await expect(text(app, '10:00–11:30')).toBeVisible();
  await block(app, 'PO55A10').click();
  await tap(app, 'Edit booking');
  await tap(app, 'Change price or add time');
  await app.getByLabel('Price of Premium wash').fill('150,5');
  await app.getByLabel('Extra minutes').fill('481');
  await tap(app, /Save booking/);
  await expect(text(app, 'Enter a whole number from 0 to 480')).toBeVisible();
  await app.getByLabel('Extra minutes').fill('30');
  await tap(app, /Save booking/);
  await expect(app.getByRole('tab', { name: 'Calendar' })).toBeVisible();
  await block(app, 'PO55A10').click();
  await expect(text(app, 'Price changed from 180.00 to 150.50')).toBeVisible();
  await tap(app, 'Mark in progress');
  await expect(app.getByRole('button', { name: 'Cancel booking' })).toBeHidden();
  await tap(app, 'Mark ready');
  await expect
    .poll(() => stored(studio.admin))
    .toMatchObject([{ status: 'ready', end: at(12), total: '150.50', customerName: 'Walk-in' }]);
});

test('a no-show frees the station', async ({ app, studio }) => {
  const { end } = await studio.book(toIso(Date.now() - 10 * MINUTE));
  await block(app, 'KR7H219').click();
  await tap(app, 'No-show');
  await expect(app.getByRole('switch', { name: 'Free the station' })).toBeChecked();
  await tap(app, 'Record no-show');
  await expect(text(app, 'End changed from')).toBeVisible();
  await expect(text(app, '1 no-show on record')).toBeVisible();
  expect((await stored(studio.admin))[0].end < end).toBe(true);
});

/** Counts the taps from here on. */
async function countTaps(page: Page) {
  let taps = 0;
  await page.exposeFunction('onTap', () => taps++);
  await page.evaluate(() => document.addEventListener('pointerdown', () => window['onTap'](), true));
  return () => taps;
}

test('a returning customer is booked in 5 taps', async ({ app, studio }) => {
  const taps = await countTaps(app);
  await startBooking(app, '10:00');
  await tap(app, /Save booking/);
  await expect.poll(() => stored(studio.admin)).toHaveLength(1);
  expect(taps()).toBe(5);
});

test('a walk-in is booked and started in 6 taps, and marked ready in 2', async ({ app, studio }) => {
  const taps = await countTaps(app);
  await searchCar(app, 'po 55a10');
  await tap(app, /as a new customer/);
  await tap(app, 'Walk-in: plate only');
  await chooseWashAt(app, '10:00');
  await tap(app, 'Save and start');
  await expect.poll(() => stored(studio.admin)).toMatchObject([{ status: 'in_progress' }]);
  expect(taps()).toBe(6);
  await block(app, 'PO55A10').click();
  await tap(app, 'Mark ready');
  await expect.poll(() => stored(studio.admin)).toMatchObject([{ status: 'ready' }]);
  expect(taps()).toBe(8);
});
