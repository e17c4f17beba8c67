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

test('a row opens its customer, a plate its vehicle, and no match the form', async ({ app }) => {
  await openTab(app, 'Customers');
  await tap(app, 'Vehicle KR7H219');
  await expect(app.getByRole('heading', { name: 'KR7H219' })).toBeVisible();
  await tap(app, 'Back');
  await tap(app, 'Łukasz Wójcik');
  await expect(app.getByRole('heading', { name: 'Łukasz Wójcik' })).toBeVisible();
  await tap(app, 'Back');
  await app.getByLabel('Search customers').fill('Quentin');
  await tap(app, 'Add “Quentin” as a new customer');
  await expect(app.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Quentin');
});

test('the picker finds a car by a typo and by its former plate', async ({ app, studio }) => {
  await studio.admin.patch(`/vehicles/${studio.vehicle.id}`, { plate: 'GD90417' });
  await tap(app, 'Find a car');
  const picker = app.getByRole('dialog', { name: 'Find a car' });
  await expect(picker.getByLabel('Plate, name or phone')).toBeFocused();
  await picker.getByLabel('Plate, name or phone').fill('Wojcki');
  await expect(picker.getByRole('heading', { name: 'Similar' })).toBeVisible();
  await picker.getByLabel('Plate, name or phone').fill('kr 7h2');
  await picker.getByRole('button', { name: 'Formerly KR7H219' }).click();
  await expect(app.getByRole('heading', { name: 'GD90417' })).toBeVisible();
});
