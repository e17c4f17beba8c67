import type { Page } from '@playwright/test';
import { addDays, clockToMinute, dayOf, formatDay, timeAt, toIso, weekdayOf } from '../core/src/time';
import { expect, openTab, tap, test, text } from './support/test';

const ZONE = 'Europe/Warsaw';
const today = dayOf(Date.now(), ZONE);
const TUESDAY = addDays(today, 15 - weekdayOf(today));
const at = (clock: string, day = TUESDAY) => toIso(timeAt(day, clockToMinute(clock), ZONE));
const button = (page: Page, name: RegExp) => page.getByRole('button', { name });

async function showTuesday(page: Page) {
  await tap(page, 'Go to date');
  await page.getByRole('dialog').getByLabel('Date', { exact: true }).fill(TUESDAY);
  await tap(page, /^Show /);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function chooseOption(page: Page, name: string) {
  await tap(page, 'Calendar options');
  await tap(page, name);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('opening hours and a closed day are checked and saved', async ({ app, studio }) => {
  await openTab(app, 'Settings');
  await tap(app, 'Opening hours');
  await app.getByRole('switch', { name: 'Set opening hours' }).click();
  await app.getByLabel('Monday closes').fill('07:00');
  await tap(app, 'Save');
  await expect(text(app, 'Closing must be after opening')).toBeVisible();
  await app.getByLabel('Monday closes').fill('00:00');
  await app.getByLabel('Day to close').fill(TUESDAY);
  await tap(app, 'Add closed day');
  await tap(app, 'Save');
  await expect(text(app, 'Opening hours saved')).toBeVisible();
  const { openingHours, closedDays } = await studio.admin.get('/studio');
  expect([openingHours[0], openingHours[6], closedDays]).toEqual([
    { open: '08:00', close: '24:00' },
    null,
    [TUESDAY],
  ]);
});

test('time is blocked, changed and freed again', async ({ app, studio }) => {
  await studio.book(at('10:00'));
  await showTuesday(app);
  await chooseOption(app, 'Block time');
  await tap(app, 'Lunch');
  await app.getByLabel('Start time').fill('11:00');
  await expect(text(app, 'KR7H219, 10:00–11:30')).toBeVisible();
  await app.getByLabel('Start time').fill('12:00');
  await tap(app, /^Save/);
  await tap(app, /^12:00–13:00, Lunch/);
  await app.getByLabel('End time').fill('13:30');
  await tap(app, /^Save/);
  await tap(app, /^12:00–13:30, Lunch/);
  await tap(app, 'Remove blocked time');
  await app.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(button(app, /^10:00–11:30, KR7H219/)).toBeVisible();
  await expect(button(app, /Lunch/)).toHaveCount(0);
});

test('a free slot is found from the services alone and opens the booking form', async ({ app, studio }) => {
  await studio.book(at('08:00'));
  await chooseOption(app, 'Find a slot');
  await app.getByRole('checkbox', { name: 'Premium wash' }).click();
  await app.getByLabel('Earliest date').fill(TUESDAY);
  await expect(button(app, /^\d\d:\d\d–/).first()).toHaveText(/08:00–09:30.*Wash 2/);
  await button(app, /^09:30–11:00 Wash 2/)
    .first()
    .click();
  await expect(app.getByRole('radio', { name: 'Wash 2' })).toBeChecked();
  await expect(app.getByRole('checkbox', { name: /Premium wash/ })).toBeChecked();
});

test('running late previews the pushed bookings and moves them', async ({ app, studio }) => {
  await studio.book(at('10:00'));
  const { customer, vehicle } = await studio.addCar();
  const next = await studio.book(at('11:30'), { customerId: customer.id, vehicleId: vehicle.id });
  await showTuesday(app);
  await tap(app, /^10:00–11:30, KR7H219/);
  await tap(app, 'Running late');
  await app.getByRole('radio', { name: '30 min', exact: true }).click();
  await expect(text(app, '11:30 → 12:00')).toBeVisible();
  await tap(app, /^Extend and push 1 booking/);
  await expect(text(app, '1 booking pushed')).toBeVisible();
  expect(await studio.admin.get(`/bookings/${next.id}`)).toMatchObject({ start: at('12:00') });
});

test('a repeat lists the clashing date, skips it, and can be cancelled as a whole', async ({
  app,
  studio,
}) => {
  const taken = addDays(TUESDAY, 28);
  await studio.book(at('10:00'));
  await studio.book(at('10:30', taken));
  await showTuesday(app);
  await tap(app, /^10:00–11:30, KR7H219/);
  await tap(app, 'Repeat');
  await app.getByLabel('Until').fill(addDays(TUESDAY, 42));
  await expect(text(app, `The station is busy on ${formatDay(taken)}`)).toBeVisible();
  await tap(app, /^Book these dates/);
  await expect(text(app, '2 bookings added')).toBeVisible();

  await tap(app, 'Repeat');
  await expect(text(app, '3 bookings to come')).toBeVisible();
  await tap(app, 'Cancel this and all following');
  await app.getByRole('dialog').getByRole('button', { name: 'Cancel bookings' }).click();
  await expect(text(app, '3 bookings cancelled')).toBeVisible();
});
