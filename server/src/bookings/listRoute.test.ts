import { expect, test } from 'vitest';
import { serverForSuite } from '../testing/suite';

const server = await serverForSuite();
const RANGE = '/bookings?from=2027-03-10T00:00:00Z&to=2027-03-11T00:00:00Z';

test('pages hold each booking exactly as it reads alone, also after its customer is renamed', async () => {
  const { admin, book, customer } = await server.studio();
  const booked = [];
  for (const hour of ['08', '10', '12'])
    booked.push(await book(`2027-03-10T${hour}:00:00Z`, { notes: 'A "quoted"\nnote \\' }));
  await admin.patch(`/customers/${customer.id}`, { name: 'Renamed' });

  const first = await admin.get(`${RANGE}&limit=2`);
  const second = await admin.get(`${RANGE}&limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items]).toEqual(
    await Promise.all(booked.map(({ id }) => admin.get(`/bookings/${id}`))),
  );
  expect(second).toMatchObject({ items: [{ customerName: 'Renamed' }], nextCursor: null });
});
