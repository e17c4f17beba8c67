import type { Locator, Page } from '@playwright/test';
import { addDays, dayOf, formatDay, timeAt, toIso, weekdayOf } from '../core/src/time';
import { expect, signIn, tap, test, text } from './support/test';

const ZONE = 'Europe/Warsaw';
const today = dayOf(Date.now(), ZONE);
const TUESDAY = addDays(today, 15 - weekdayOf(today));
const HOUR_HEIGHT = 88;
const at = (hour: number, day = TUESDAY) => toIso(timeAt(day, hour * 60, ZONE));
const button = (page: Page, name: RegExp) => page.getByRole('button', { name });

async function goTo(page: Page, day: string) {
  await tap(page, 'Go to date');
  await page.getByRole('dialog').getByLabel('Date', { exact: true }).fill(day);
  await tap(page, /^Show /);
  await expect(page.getByRole('heading', { name: formatDay(day) })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Puts a finger on the target. It moves in steps, as a real one does. */
async function touch(page: Page, target: Locator, where: 'middle' | 'end' = 'middle') {
  await target.click({ trial: true });
  const box = (await target.boundingBox())!;
  const point = { x: box.x + box.width / 2, y: box.y + (where === 'end' ? box.height - 6 : box.height / 2) };
  const device = await page.context().newCDPSession(page);
  await device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  return {
    async move(x: number, y: number) {
      for (let step = 0; step < 8; step++) {
        point.x += x / 8;
        point.y += y / 8;
        await device.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
    },
    lift: () => device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

async function hold(page: Page, target: Locator, where?: 'end') {
  const finger = await touch(page, target, where);
  await page.getByTestId('drag-preview').waitFor();
  return finger;
}

test('a booking shows in its station’s column, and in the week and the month', async ({ app, studio }) => {
  await expect(text(app, 'No bookings today')).toBeVisible();
  await studio.book(at(10), { stationId: studio.stations[1].id });
  await goTo(app, TUESDAY);
  const block = button(app, /^10:00–11:30, KR7H219, Łukasz Wójcik, .*Wash 2/);
  await expect(block).toBeInViewport();
  expect((await block.boundingBox())!.x).toBeGreaterThan(200);

  const date = formatDay(TUESDAY, 'dddd D MMMM');
  await app.getByRole('radio', { name: 'Week' }).click();
  await expect(button(app, new RegExp(`${date}, 1 booking$`))).toBeVisible();
  await app.getByRole('radio', { name: 'Month' }).click();
  await tap(app, `${date}, 1 booking, 8% booked`);
  await expect(block).toBeVisible();
  await tap(app, 'Today');
  await expect(text(app, 'No bookings today')).toBeVisible();
});

test('a job over midnight is on both days, a swipe apart', async ({ app, studio }) => {
  await studio.book(at(23));
  await goTo(app, TUESDAY);
  await expect(button(app, /KR7H219.*day 1 of 2/)).toBeVisible();
  const finger = await touch(app, button(app, /Book Wash 2 at 10:00/));
  await finger.move(-200, 0);
  await finger.lift();
  await expect(button(app, /KR7H219.*day 2 of 2/)).toBeVisible();
});

test('the station filter and showing cancelled bookings are remembered', async ({ app, studio }) => {
  const cancelled = await studio.book(at(10));
  await studio.admin.post(`/bookings/${cancelled.id}/status`, { status: 'cancelled' });
  await studio.book(at(12), { stationId: studio.stations[1].id });
  await goTo(app, TUESDAY);
  await expect(button(app, /KR7H219/)).toHaveAccessibleName(/Wash 2/);
  await tap(app, 'Calendar options');
  await app.getByRole('checkbox', { name: 'Wash 1' }).click();
  await app.getByRole('switch', { name: 'Show cancelled' }).click();
  await tap(app, 'Close');
  await app.reload();
  await goTo(app, TUESDAY);
  await expect(button(app, /KR7H219/)).toHaveAccessibleName(/Cancelled, Wash 1/);
});

test('dragging moves and extends a booking, refuses a clash and can be undone', async ({ app, studio }) => {
  const { id } = await studio.book(at(9));
  const other = await studio.addCar();
  await studio.book(at(11), { customerId: other.customer.id, vehicleId: other.vehicle.id });
  const saved = () => studio.admin.get(`/bookings/${id}`);
  await goTo(app, TUESDAY);
  const block = button(app, /, KR7H219,/);

  let finger = await hold(app, block);
  await finger.move(0, HOUR_HEIGHT);
  await expect(text(app, `Busy: ${other.vehicle.plate}`)).toBeVisible();
  await finger.lift();
  await expect(text(app, 'Station busy at this time')).toBeVisible();
  await expect(block).toHaveAccessibleName(/^09:00–10:30/);

  finger = await hold(app, block);
  await finger.move(170, HOUR_HEIGHT);
  await finger.lift();
  await tap(app, 'Undo');
  await expect(block).toHaveAccessibleName(/^09:00–10:30.*Wash 1/);

  finger = await hold(app, block);
  await finger.move(170, HOUR_HEIGHT / 2);
  await finger.lift();
  await expect.poll(saved).toMatchObject({ start: at(9.5), stationId: studio.stations[1].id });

  finger = await hold(app, block, 'end');
  await finger.move(0, HOUR_HEIGHT / 2);
  await finger.lift();
  await expect.poll(saved).toMatchObject({ start: at(9.5), end: at(11.5), extensionMin: 30 });
});

test('the day sheet lists each station’s jobs', async ({ app, studio }) => {
  await studio.book(at(10), { notes: '<b>Keys</b> in the box' });
  await goTo(app, TUESDAY);
  await expect(button(app, /KR7H219/)).toBeVisible();
  await tap(app, 'Calendar options');
  await tap(app, /^Print day sheet/);
  const sheet = app.frameLocator('iframe[title="Printed page"]').locator('body');
  await expect(sheet).toContainText(
    /Wash 1.*10:00–11:30.*KR7H219.*<b>Keys<\/b> in the box.*Wash 2.*No bookings/s,
  );
});

test('an empty studio is led to its first station and service', async ({ page, server }) => {
  const { admin } = await server.emptyStudio();
  await signIn(page, server, admin);
  await expect(button(page, /Add your first station/)).toBeVisible();
  await admin.post('/stations', { name: 'Wash 1' });
  await expect(button(page, /Add your first service/)).toBeVisible();
});

test('a block opens its booking, and an empty slot books right after the job before it', async ({
  app,
  studio,
}) => {
  await studio.book(at(8.75));
  await goTo(app, TUESDAY);
  const block = button(app, /^08:45–10:15/);
  await block.tap();
  await tap(app, 'Back');
  await expect(block).toBeInViewport();
  await button(app, /Book Wash 1 at 10:00/).tap({ position: { x: 40, y: 36 } });
  await expect(app.getByRole('heading', { name: 'New booking' })).toBeVisible();
  await expect(app.locator('input[type=time]')).toHaveValue('10:15');
});

test('a drag to the edge scrolls the day', async ({ app, studio }) => {
  const { id } = await studio.book(at(12));
  await goTo(app, TUESDAY);
  const block = button(app, /, KR7H219,/);
  const finger = await hold(app, block);
  const box = (await block.boundingBox())!;
  await finger.move(0, 780 - box.y - box.height / 2);
  await expect(button(app, /Book Wash 2 at 20:00/)).toBeInViewport();
  await finger.lift();
  await expect.poll(async () => (await studio.admin.get(`/bookings/${id}`)).start > at(16)).toBe(true);
});

test('the header leads to a car, a free slot and blocked time', async ({ app }) => {
  await tap(app, 'Find a car');
  await app.getByRole('dialog').locator('input').fill('kr7h');
  await app
    .getByRole('dialog')
    .getByRole('button', { name: /KR7H219/ })
    .first()
    .click();
  await tap(app, 'Back');
  for (const entry of ['Find a slot', 'Block time']) {
    await tap(app, 'Calendar options');
    await tap(app, entry);
    await expect(app.getByRole('heading', { name: entry })).toBeVisible();
    await tap(app, 'Back');
  }
});
