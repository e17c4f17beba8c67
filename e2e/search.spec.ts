import { expect, openTab, signIn, tap, test, text } from './support/test';

test('finds a customer by name, phone, plate and typo, offline too', async ({ app, studio }) => {
  await studio.addCar({ name: 'Anna Nowak' });
  await openTab(app, 'Customers');
  const anna = app.getByRole('button', { name: 'Anna Nowak' });
  await expect(anna).toBeVisible();
  await app.context().setOffline(true);

  const search = app.getByLabel('Search customers');
  for (const typed of ['wojcik luk', '512-345', '7H2I9', 'Wojcki']) {
    await search.fill(typed);
    await expect(anna).toBeHidden();
    await expect(app.getByRole('button', { name: 'Łukasz Wójcik' })).toBeVisible();
  }
  await expect(app.getByRole('heading', { name: 'Similar' })).toBeVisible();

  await search.fill('Quentin');
  await expect(text(app, 'No match')).toBeVisible();
  await expect(app.getByRole('button', { name: 'Add “Quentin” as a new customer' })).toBeVisible();
  await tap(app, 'Clear search');
  await expect(anna).toBeVisible();
});

test('jumps to a letter and filters the list', async ({ app, studio }) => {
  for (const letter of 'ABCDEFGHIJKMNOPRSTUW') await studio.addCar({ name: `${letter}ora Sample` });
  await openTab(app, 'Customers');
  await expect(text(app, '21 customers · 21 vehicles')).toBeVisible();
  await tap(app, 'A–Z');
  await tap(app, 'L');
  await expect(app.getByRole('button', { name: 'Łukasz Wójcik' })).toBeInViewport();

  await app.getByRole('radio', { name: 'In the studio now' }).click();
  await expect(text(app, 'Nobody fits this filter')).toBeVisible();
});

test('a new studio is asked for its first customer', async ({ page, server }) => {
  await signIn(page, server, (await server.emptyStudio()).admin);
  await openTab(page, 'Customers');
  await expect(text(page, 'Add your first customer')).toBeVisible();
});
