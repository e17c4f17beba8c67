import { expect, test } from 'vitest';
import { serverForSuite } from '../testing/suite';

const server = await serverForSuite();

// Invented people.
const CLEAN = 'Name,Phone,Plate\nŻaneta Król,+48600100200,KR1\nŻaneta Król,600 100 200,kr 2\nIvo Lis,,\n';
const STORED = [
  { name: 'Żaneta Król', phone: '+48600100200', plates: ['KR1', 'KR2'] },
  { name: 'Ivo Lis', phone: null, plates: [] },
];

function upload({ admin }, content: string | Uint8Array, query = '') {
  const form = new FormData();
  form.append('file', new Blob([content]), 'list');
  return admin.send('POST', `/customers/import${query}`, form);
}

test('a byte-order mark, semicolons, a title and empty rows read as the clean file does', async () => {
  const studio = await server.emptyStudio();
  const messy = `\uFEFFOur customers, 2026\r\n;;\r\n${CLEAN.replaceAll(',', ';').replaceAll('\n', '\r\n;;\r\n')}`;
  for (const file of [CLEAN, messy])
    expect((await upload(studio, file, '?dryRun=true')).body).toMatchObject({
      created: 2,
      preview: STORED,
      problems: [],
    });
});

test('the same file adds nothing the second time', async () => {
  const studio = await server.emptyStudio();
  await upload(studio, CLEAN);
  expect((await upload(studio, CLEAN)).body).toMatchObject({
    created: 0,
    vehicles: 0,
    skipped: 2,
    problems: [],
  });
});

test('values that cannot be read are reported by line', async () => {
  const { body } = await upload(
    await server.emptyStudio(),
    'Name,Phone,Email,Plate\nA,,,X1\nB,4.86E+10,,\nC,,nope,\nD,,,x 1\n',
  );
  expect(body.problems.map(({ row }) => row)).toEqual([3, 4, 5]);
});

test('a file that is not UTF-8 asks for its encoding', async () => {
  const studio = await server.emptyStudio();
  const file = Buffer.from('Name\n\xa3ucja\n', 'latin1');
  expect((await upload(studio, file)).body.fields).toHaveProperty('encoding');
  expect((await upload(studio, file, '?encoding=windows-1250')).body.preview).toMatchObject([
    { name: 'Łucja' },
  ]);
});

test('a quoted-printable vCard is decoded, and a nameless card is reported by position', async () => {
  const card = (lines: string) => `BEGIN:VCARD\r\nVERSION:2.1\r\n${lines}\r\nEND:VCARD\r\n`;
  const file =
    card('FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=C5=81u=\r\n=63ja\r\nTEL;CELL:600100200') +
    card('TEL:600100201');
  expect((await upload(await server.emptyStudio(), file)).body).toMatchObject({
    preview: [{ name: 'Łucja', phone: '+48600100200' }],
    problems: [{ row: 2 }],
  });
});

test('an export stays text in a spreadsheet and imports back unchanged', async () => {
  const [from, to] = [await server.emptyStudio(), await server.emptyStudio()];
  await from.addCar(
    { name: '=1+1', phone: '+48512345678', notes: 'Two\nlines', marketingConsent: true },
    { plate: '007' },
  );
  const exported = await from.admin.get('/customers/export');
  expect(exported).toContain(",'=1+1,'+48512345678,");
  await upload(to, exported);
  const withoutIds = (csv: string) => csv.replace(/^[\da-f-]{36}/gm, '');
  expect(withoutIds(await to.admin.get('/customers/export'))).toBe(withoutIds(exported));
});

test('undo keeps what was edited since', async () => {
  const studio = await server.emptyStudio();
  const { body } = await upload(studio, CLEAN);
  const ivo = (await studio.admin.get('/sync')).rows.customers.find(({ name }) => name === 'Ivo Lis');
  await studio.admin.patch(`/customers/${ivo.id}`, { notes: 'Keep' });
  expect(await studio.admin.delete(`/imports/${body.id}`)).toEqual({ customers: 1, vehicles: 2 });
  expect((await studio.admin.get('/sync')).rows.customers).toMatchObject([{ id: ivo.id }]);
});

test('too many rows are refused', async () => {
  expect((await upload(await server.emptyStudio(), `Name\n${'A\n'.repeat(50_001)}`)).status).toBe(413);
});
