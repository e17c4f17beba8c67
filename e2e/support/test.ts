import { test as base, expect, type Page } from '@playwright/test';
import { startTestServer, type TestServer, type TestStudio } from '../../server/src/testing/server';

export { expect };

/** Opens the app and signs in through its screen. */
export async function signIn(
  page: Page,
  server: { url: string },
  { email, password }: { email: string; password: string },
) {
  await page.goto(`${server.url}/app/`);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Taps the button with this name: exactly, for a string. */
export const tap = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

/** Text on the screen in front. Screens beneath it stay mounted, but hidden. */
export const text = (page: Page, content: string | RegExp) =>
  page.getByText(content).filter({ visible: true });

type Fixtures = {
  /** Fresh for each test: see `studio` in the test server. */
  studio: TestStudio;
  /** The page, signed in as that studio's administrator. */
  app: Page;
};

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  page: async ({ page }, provide) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await provide(page);
    expect(crashes).toEqual([]);
  },
  studio: async ({ server }, provide) => provide(await server.studio()),
  app: async ({ page, server, studio }, provide) => {
    await signIn(page, server, studio.admin);
    await page.getByRole('tab', { name: 'Calendar' }).waitFor();
    await provide(page);
  },
});
