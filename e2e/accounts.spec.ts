import { expect, openTab, signIn, tap, test, text } from './support/test';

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
  await tap(app, 'Sign out');
  await app.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(text(app, 'Sign in to see')).toBeVisible();
});
