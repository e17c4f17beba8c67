import { expect, test } from 'vitest';
import { serverForSuite } from '../testing/suite';

const server = await serverForSuite();
const on = (day: number) => `2026-03-${day}T10:00:00+01:00`;
const ids = (page) => page.items.map(({ id }) => id);

async function finish(admin, booking) {
  for (const status of ['confirmed', 'in_progress', 'ready'])
    await admin.post(`/bookings/${booking.id}/status`, { status });
}

async function withDuplicate() {
  const studio = await server.studio();
  const twin = await studio.addCar({ name: 'L. Wojcik', phone: '600 100 200', notes: 'Pays by card' });
  const merge = (client = studio.admin) =>
    client.send('POST', `/customers/${studio.customer.id}/merge`, { duplicateId: twin.customer.id });
  return { ...studio, twin, merge };
}

test('history comes newest first, in pages, and by vehicle', async () => {
  const { admin, book, customer, vehicle } = await server.studio();
  const other = await admin.post('/vehicles', { customerId: customer.id, plate: 'WX1' });
  const [a, c, b] = [await book(on(10)), await book(on(12), { vehicleId: other.id }), await book(on(11))];
  const path = `/customers/${customer.id}/history`;
  const first = await admin.get(`${path}?limit=2`);
  expect(ids(first)).toEqual([c.id, b.id]);
  expect(await admin.get(`${path}?limit=2&cursor=${first.nextCursor}`)).toMatchObject({
    items: [{ id: a.id, kind: 'booking' }],
    nextCursor: null,
  });
  expect(ids(await admin.get(`${path}?vehicleId=${other.id}`))).toEqual([c.id]);
  expect(ids(await admin.get(`/vehicles/${vehicle.id}/history`))).toEqual([b.id, a.id]);
});

test('two people who share an email stay two records', async () => {
  const { admin, customer } = await server.studio();
  const spouse = await admin.post('/customers', { name: 'Marta Wójcik', email: customer.email });
  expect(spouse.id).not.toBe(customer.id);
  expect(await admin.get(`/customers/${customer.id}`)).toEqual(customer);
});

test('a merge moves vehicles, bookings and figures, and loses no contact or note', async () => {
  const { admin, book, customer, twin, merge } = await withDuplicate();
  const booking = await book(on(10), { customerId: twin.customer.id, vehicleId: twin.vehicle.id });
  await finish(admin, booking);
  const { cursor } = await admin.get('/sync');
  expect((await merge()).body).toMatchObject({
    name: 'Łukasz Wójcik',
    phone: '+48512345678',
    notes: 'Pays by card\nAlso known as: L. Wojcik\nOther phone: +48600100200',
    visits: 1,
    spent: '180.00',
  });
  expect(await admin.get(`/sync?cursor=${cursor}`)).toMatchObject({
    rows: {
      vehicles: [{ id: twin.vehicle.id, customerId: customer.id }],
      bookings: [{ id: booking.id, customerId: customer.id, customerName: customer.name }],
    },
    removed: [{ table: 'customers', id: twin.customer.id }],
  });
  expect((await merge()).status).toBe(200);
});

test('late edits follow a chain of merges and erase nothing unseen', async () => {
  const { admin, customer, twin, merge } = await withDuplicate();
  await merge();
  const last = await admin.post('/customers', { name: customer.name, notes: 'Gate code 12' });
  await admin.post(`/customers/${last.id}/merge`, { duplicateId: customer.id });
  const edited = await admin.patch(`/customers/${twin.customer.id}`, {
    phone: '600 100 300',
    notes: 'Pays cash',
    was: { phone: '+48600100200', notes: 'Pays by card' },
  });
  expect(edited).toMatchObject({ id: last.id, phone: '+48600100300' });
  for (const kept of ['Gate code 12', 'Pays cash', '+48512345678']) expect(edited.notes).toContain(kept);
  expect(edited.notes).not.toContain('Pays by card');
  expect(await admin.post('/vehicles', { customerId: twin.customer.id, plate: 'LATE1' })).toMatchObject({
    customerId: last.id,
  });
});

test('a merge needs an administrator and two customers of the studio', async () => {
  const { admin, addEmployee, customer, merge } = await withDuplicate();
  const stranger = (await server.studio()).customer;
  const path = `/customers/${customer.id}/merge`;
  expect((await merge(await addEmployee())).status).toBe(403);
  expect((await admin.send('POST', path, { duplicateId: customer.id })).status).toBe(400);
  expect((await admin.send('POST', path, { duplicateId: stranger.id })).status).toBe(404);
  expect((await admin.send('GET', `/customers/${stranger.id}/history`)).status).toBe(404);
});

test('a transfer waits for open bookings, keeps the history and replaces the card token', async () => {
  const { admin, book, customer, vehicle } = await server.studio();
  const buyer = await admin.post('/customers', { name: 'Anna Nowak' });
  const booking = await book(on(10));
  const transfer = () => admin.send('POST', `/vehicles/${vehicle.id}/transfer`, { customerId: buyer.id });
  expect(await transfer()).toMatchObject({ status: 409, body: { code: 'open_bookings' } });
  await finish(admin, booking);
  const { body } = await transfer();
  expect(body).toMatchObject({ customerId: buyer.id, visits: 1 });
  expect(body.qrToken).not.toBe(vehicle.qrToken);
  expect(ids(await admin.get(`/vehicles/${vehicle.id}/history`))).toEqual([booking.id]);
  expect(ids(await admin.get(`/customers/${customer.id}/history`))).toEqual([booking.id]);
  expect(ids(await admin.get(`/customers/${buyer.id}/history`))).toEqual([]);
});
