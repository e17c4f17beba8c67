import sharp from 'sharp';
import { expect, test } from 'vitest';
import { serverForSuite } from '../testing/suite';

const server = await serverForSuite();
const photo = await sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'teal' } })
  .withMetadata({ orientation: 6 })
  .jpeg()
  .toBuffer();

function formWith(content: Buffer | string): FormData {
  const form = new FormData();
  form.append('file', new Blob([content], { type: 'image/jpeg' }), 'logo.jpg');
  return form;
}

test('a logo is served without sign-in, as a small upright PNG without metadata', async () => {
  const { admin } = await server.emptyStudio();
  const { logoUrl } = await admin.put('/studio/logo', formWith(photo));
  const answer = await fetch(server.url + logoUrl);
  const picture = await sharp(await answer.arrayBuffer()).metadata();
  expect(answer.headers.get('content-type')).toBe('image/png');
  expect(picture).toMatchObject({ format: 'png', width: 256, height: 512 });
  expect(picture.exif).toBeUndefined();
});

test('a replaced or removed logo is gone from its address', async () => {
  const { admin } = await server.emptyStudio();
  const first = await admin.put('/studio/logo', formWith(photo));
  const second = await admin.put('/studio/logo', formWith(photo));
  expect((await server.anonymous.send('GET', first.logoUrl)).status).toBe(404);
  expect(await admin.delete('/studio/logo')).toMatchObject({ logoUrl: null });
  expect((await server.anonymous.send('GET', second.logoUrl)).status).toBe(404);
});

test.each([
  ['no file', new FormData()],
  ['JSON', {}],
  ['a drawing', formWith('<svg width="8" height="8"/>')],
  ['a damaged picture', formWith(photo.subarray(0, 40))],
])('%s is refused at the field', async (_name, body) => {
  const { admin } = await server.emptyStudio();
  expect(await admin.send('PUT', '/studio/logo', body)).toMatchObject({
    status: 400,
    body: { fields: { file: expect.any(String) } },
  });
});

test('an employee cannot change the logo', async () => {
  const employee = await (await server.emptyStudio()).addEmployee();
  expect((await employee.send('PUT', '/studio/logo', formWith(photo))).status).toBe(403);
  expect((await employee.send('DELETE', '/studio/logo')).status).toBe(403);
});

test('a file over 10 MB is refused as too large', async () => {
  const { admin } = await server.emptyStudio();
  const form = formWith(Buffer.concat([photo, Buffer.alloc(10 * 1024 * 1024)]));
  expect(await admin.send('PUT', '/studio/logo', form)).toMatchObject({
    status: 413,
    body: { fields: { file: expect.any(String) } },
  });
});
