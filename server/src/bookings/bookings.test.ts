import { expect, test } from 'vitest';
import { serverForSuite } from '../testing/suite';

const server = await serverForSuite();
const at = (clock: string) => `2027-03-10T${clock}:00+01:00`;
const utc = (clock: string) => new Date(at(clock)).toISOString();

test('a booking ends after its services and is listed with plate and name', async () => {
  const studio = await server.studio();
  await studio.book(at('10:00'));
  const { items } = await studio.admin.get('/bookings?from=2027-03-10T00:00:00Z&to=2027-03-11T00:00:00Z');
  expect(items).toMatchObject([
    {
      start: utc('10:00'),
      end: utc('11:30'),
      plate: 'KR7H219',
      customerName: 'Łukasz Wójcik',
      total: '180.00',
    },
  ]);
});

test('an overlap is refused with the next free slot', async () => {
  const studio = await server.studio();
  await studio.book(at('10:00'));
  expect(await studio.admin.send('POST', '/bookings', studio.bookingBody(at('11:00')))).toMatchObject({
    status: 409,
    body: { code: 'station_busy', nextFreeSlot: { start: utc('11:30'), end: utc('13:00') } },
  });
});

test('50 requests at once for one slot store one booking', async () => {
  const studio = await server.studio();
  const answers = await Promise.all(
    Array.from({ length: 50 }, () => studio.admin.send('POST', '/bookings', studio.bookingBody(at('10:00')))),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(49).fill(409)]);
});

test('starting work counts as a visit of the customer and the vehicle', async () => {
  const { admin, book, customer, vehicle, service } = await server.studio();
  const booking = await book(at('10:00'));
  for (const status of ['confirmed', 'in_progress', 'ready'])
    await admin.post(`/bookings/${booking.id}/status`, { status });
  const figures = { visits: 1, spent: '180.00', lastVisitAt: utc('10:00'), lastServiceIds: [service.id] };
  const { rows } = await admin.get('/sync');
  expect(rows.customers).toMatchObject([{ id: customer.id, ...figures }]);
  expect(rows.vehicles).toMatchObject([{ id: vehicle.id, ...figures }]);
});

test('a booking that names a merged customer goes to the kept one', async () => {
  const { admin, book, customer } = await server.studio();
  const kept = await admin.post('/customers', { name: 'Kept' });
  await admin.post(`/customers/${kept.id}/merge`, { duplicateId: customer.id });
  expect(await book('2027-03-10T10:00:00Z')).toMatchObject({ customerId: kept.id });
});
