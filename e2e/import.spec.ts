import { readFile } from 'node:fs/promises';
import { expect, openTab, tap, test, text } from './support/test';

test('a Windows file is previewed in its encoding, imported and exported again', async ({ app, studio }) => {
  await openTab(app, 'Settings');
  await tap(app, /Import/);
  const chooser = app.waitForEvent('filechooser');
  await tap(app, /Choose a file/);
  await (
    await chooser
  ).setFiles({
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Name;Plate\n\xa3ucja Lis;po 123\n', 'latin1'),
  });
  await expect(text(app, 'Choose the encoding')).toBeVisible();
  await app.getByRole('radio', { name: 'windows-1250' }).click();
  await expect(text(app, 'Łucja Lis')).toBeVisible();
  await tap(app, 'Import');
  await expect(text(app, 'Undo import')).toBeVisible();
  expect((await studio.admin.get('/sync')).rows.vehicles).toContainEqual(
    expect.objectContaining({ plate: 'PO123' }),
  );

  const download = app.waitForEvent('download');
  await tap(app, 'Customers and vehicles');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/^\uFEFFCustomer ID.*Łucja Lis/s);
});
