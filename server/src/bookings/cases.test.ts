import { randomUUID } from 'node:crypto';
import { MINUTE, toIso } from '@studio/core/time';
import { expect, test } from 'vitest';
import type { TestStudio } from '../testing/server';
import { serverForSuite } from '../testing/suite';

const server = await serverForSuite();
const at = (clock: string, day = 10) => new Date(`2027-03-${day}T${clock}:00+01:00`).toISOString();
const minutesAgo = (minutes: number) => toIso((Math.floor(Date.now() / MINUTE) - minutes) * MINUTE);
const attempt = (studio: TestStudio, start: string, fields = {}) =>
  studio.admin.send('POST', '/bookings', studio.bookingBody(start, fields));
const listedOn = async ({ admin }: TestStudio, day: number) =>
  (await admin.get(`/bookings?from=${at('00:00', day)}&to=${at('00:00', day + 1)}`)).items;

async function lasting({ admin }: TestStudio, durationMin: number) {
  const service = await admin.post('/services', {
    name: `Job ${durationMin}`,
    durationMin,
    price: '100',
    vatRate: '23',
  });
  return { serviceIds: [service.id] };
}

test('a moved booking does not clash with itself, and the move is logged', async () => {
  const { admin, book } = await server.studio();
  const { id } = await book(at('10:00'));
  expect(await admin.patch(`/bookings/${id}`, { start: at('10:30') })).toMatchObject({ end: at('12:00') });
  expect((await admin.get(`/bookings/${id}/changes`)).items).toMatchObject([
    { userId: admin.user.id, changes: { start: { from: at('10:00'), to: at('10:30') } } },
  ]);
});

test('the suggested slot skips a gap that is too short', async () => {
  const studio = await server.studio();
  await studio.book(at('10:00'));
  await studio.book(at('12:00'), await lasting(studio, 60));
  expect((await attempt(studio, at('11:00'))).body.nextFreeSlot.start).toBe(at('13:00'));
});

test('a booking sent twice is stored once', async () => {
  const studio = await server.studio();
  const id = randomUUID();
  const answers = await Promise.all([1, 2].map(() => attempt(studio, at('10:00'), { id })));
  expect(answers.map(({ status }) => status)).toEqual([201, 201]);
  expect(await listedOn(studio, 10)).toHaveLength(1);
});

test('a job over midnight holds both days', async () => {
  const studio = await server.studio();
  await studio.book(at('23:00'), await lasting(studio, 120));
  expect(await listedOn(studio, 10)).toHaveLength(1);
  expect(await listedOn(studio, 11)).toHaveLength(1);
  expect((await attempt(studio, at('00:30', 11))).status).toBe(409);
});

test('a job that ends at midnight is absent from the next day', async () => {
  const studio = await server.studio();
  await studio.book(at('23:00'), await lasting(studio, 60));
  expect(await listedOn(studio, 11)).toEqual([]);
});

test('a two-day job holds the day between', async () => {
  const studio = await server.studio();
  expect((await studio.book(at('09:00', 15), await lasting(studio, 2880))).end).toBe(at('09:00', 17));
  expect(await listedOn(studio, 16)).toHaveLength(1);
  expect((await attempt(studio, at('12:00', 16))).status).toBe(409);
});

test('a refused walk-in leaves nothing behind, and a known plate is reused', async () => {
  const { admin, book, bookingBody, vehicle } = await server.studio();
  const walkIn = (clock: string, plate: string) =>
    admin.send(
      'POST',
      '/bookings/walk-in',
      bookingBody(at(clock), { plate, customerId: undefined, vehicleId: undefined }),
    );
  await book(at('10:00'));
  expect((await walkIn('11:00', 'po 55a10')).body.code).toBe('station_busy');
  expect((await admin.get('/sync')).rows.customers).toHaveLength(1);
  expect((await walkIn('12:00', 'po 55a10')).body).toMatchObject({
    plate: 'PO55A10',
    customerName: 'Walk-in',
    status: 'confirmed',
  });
  expect((await walkIn('14:00', 'kr 7h219')).body.vehicleId).toBe(vehicle.id);
  expect((await walkIn('16:00', ' ')).body.fields).toHaveProperty('plate');
});

test('a finished job frees its station, and a later note does not take it back', async () => {
  const studio = await server.studio();
  const { admin } = studio;
  const { id } = await studio.book(minutesAgo(30));
  const end = minutesAgo(5);
  expect((await admin.send('POST', `/bookings/${id}/free-station`)).body.code).toBe('invalid_status');
  for (const status of ['confirmed', 'in_progress', 'ready'])
    await admin.post(`/bookings/${id}/status`, { status });
  expect((await attempt(studio, end)).status).toBe(409);
  await admin.post(`/bookings/${id}/free-station`, { at: end });
  expect((await attempt(studio, end)).status).toBe(201);
  expect(await admin.patch(`/bookings/${id}`, { notes: 'Keys at the desk' })).toMatchObject({ end });
});
