import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, openTab, signIn, tap, test, text } from './support/test';

const fill = (page: Page, label: string, value: string) =>
  page.getByLabel(label, { exact: true }).fill(value);
const agree = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

async function openSetting(page: Page, name: RegExp) {
  await openTab(page, 'Settings');
  await tap(page, name);
}

test('check 1: an email without an account is refused', async ({ page, server }) => {
  await signIn(page, server, { email: 'nobody@example.com', password: 'any password' });
  await expect(page.getByRole('alert')).toContainText('Ask your studio administrator for an account');
  await expect(page.getByLabel('Email')).toHaveValue('nobody@example.com');
});

test('a session survives a restart and ends on sign-out', async ({ app }) => {
  await app.reload();
  await openTab(app, 'Settings');
  await tap(app, 'Sign out');
  await app.getByRole('dialog').getByRole('button', { name: 'Not now' }).click();
  await expect(app.getByRole('dialog')).toBeHidden();
  await tap(app, 'Sign out');
  await app.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(text(app, 'Sign in to see')).toBeVisible();
});

test('check 10: an employee neither sees nor changes stations, services and employees', async ({
  page,
  server,
  studio,
}) => {
  const employee = await studio.addEmployee();
  await signIn(page, server, employee);
  await openTab(page, 'Settings');
  await expect(text(page, 'Your profile')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Stations|Services|Employees)/ })).toHaveCount(0);

  for (const [method, path, body] of [
    ['POST', '/stations', { name: 'Wash 3' }],
    ['PATCH', `/stations/${studio.stations[0].id}`, { active: false }],
    ['POST', '/services', { name: 'Wax', durationMin: 30, price: '50', vatRate: '23' }],
    ['PATCH', `/services/${studio.service.id}`, { price: '1' }],
    ['POST', '/users', { name: 'Nina New', email: 'nina@example.com', role: 'admin' }],
    ['PATCH', `/users/${employee.user.id}`, { role: 'admin' }],
  ] as const) {
    expect(await employee.send(method, path, body)).toMatchObject({
      status: 403,
      body: { code: 'admin_only' },
    });
  }
});

test('check 11: a deactivated employee is signed out with "Account disabled"', async ({
  app,
  browser,
  server,
  studio,
}) => {
  const employee = await studio.addEmployee();
  const phone = await browser.newPage();
  await signIn(phone, server, employee);
  await phone.getByRole('tab', { name: 'Calendar' }).waitFor();

  await openSetting(app, /^Employees/);
  await tap(app, /^Emil Employee/);
  await tap(app, 'Deactivate account');
  await agree(app, 'Deactivate');
  await expect(text(app, 'Reactivate account')).toBeVisible();

  expect(await employee.send('GET', '/me')).toMatchObject({
    status: 403,
    body: { code: 'account_disabled' },
  });
  await expect(phone.getByRole('alert')).toContainText('Account disabled');
  await signIn(phone, server, employee);
  await expect(phone.getByRole('alert')).toContainText('Account disabled');
  await phone.close();
});

test('an invited employee sets a password with the copied link and signs in', async ({
  app,
  browser,
  server,
  studio,
}) => {
  const account = { email: `nina.${studio.id}@example.com`, password: 'foam and rinse' };
  await app.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openSetting(app, /^Employees/);
  await tap(app, 'Invite employee');
  await fill(app, 'Name', 'Nina New');
  await fill(app, 'Email', account.email);
  await tap(app, 'Create invite');
  await tap(app, 'Copy link');
  await expect(text(app, 'Link copied')).toBeVisible();
  const link = await app.evaluate(() => navigator.clipboard.readText());

  const phone = await browser.newPage();
  await phone.goto(link);
  await fill(phone, 'New password', account.password);
  await tap(phone, 'Set password');
  await expect(text(phone, 'Password set')).toBeVisible();
  await signIn(phone, server, account);
  await expect(phone.getByRole('tab', { name: 'Calendar' })).toBeVisible();
  await phone.close();
});

test('an administrator adds and orders stations, and adds a service', async ({ app, studio }) => {
  await openSetting(app, /^Stations/);
  await tap(app, 'Add station');
  await fill(app, 'Name', 'Polishing');
  await tap(app, 'Save');
  await tap(app, 'Move Polishing up');
  await expect
    .poll(async () => (await studio.admin.get('/stations')).items)
    .toMatchObject([{ name: 'Wash 1' }, { name: 'Polishing' }, { name: 'Wash 2' }]);
  await tap(app, 'Back');

  await tap(app, /^Services/);
  await tap(app, 'Add service');
  await fill(app, 'Name', 'Ceramic coating');
  await fill(app, 'Price', '1 250,5');
  await tap(app, 'Save');
  await expect(text(app, 'Enter a whole number')).toBeVisible();
  await fill(app, 'Duration in minutes', '480');
  await tap(app, 'Save');
  await expect(app.getByRole('button', { name: /^Ceramic coating/ })).toContainText('1,250.50 PLN');
});

test('an administrator renames the studio and gives it a logo', async ({ app }) => {
  const buffer = await sharp({ create: { width: 80, height: 80, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await openSetting(app, /^Studio profile/);
  const chooser = app.waitForEvent('filechooser');
  await tap(app, 'Add logo');
  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(text(app, 'Change logo')).toBeVisible();
  await fill(app, 'Name', 'Mirror Finish');
  await tap(app, 'Save');
  await expect(text(app, 'Mirror Finish')).toBeVisible();
  await expect(app.getByRole('button', { name: /^Studio profile/ }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    80,
  );
});

test('changing the password needs the current one', async ({ app, server, studio }) => {
  const password = 'a brand new password';
  await openSetting(app, /^Change password/);
  await fill(app, 'Current password', 'a wrong guess');
  await fill(app, 'New password', password);
  await fill(app, 'Repeat new password', password);
  await tap(app, 'Save');
  await expect(text(app, 'This is not your current password')).toBeVisible();
  await fill(app, 'Current password', studio.admin.password);
  await tap(app, 'Save');
  await expect(text(app, 'Password changed')).toBeVisible();
  await server.anonymous.post('/auth/login', { email: studio.admin.email, password });
});

test('signing out warns about unsent edits', async ({ app }) => {
  await openSetting(app, /^Stations/);
  await app.context().setOffline(true);
  await tap(app, 'Move Wash 2 up');
  await tap(app, 'Back');
  await tap(app, 'Sign out');
  await expect(app.getByRole('dialog')).toContainText('1 unsent edit');
});
