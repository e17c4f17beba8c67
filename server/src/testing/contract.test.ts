import * as auth from '@studio/core/auth/api';
import { createBooking, getBooking, setBookingStatus, updateBooking } from '@studio/core/bookings/api';
import { createCustomer, getCustomer, updateCustomer } from '@studio/core/customers/api';
import { sync } from '@studio/core/sync/api';
import { createVehicle, getVehicle, updateVehicle } from '@studio/core/vehicles/api';
import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { createClient, requestFor, type Connection } from '../../../app/src/api/client';
import { OWNER } from '../../../app/src/api/testing/furnish';
import { createStandIn } from '../../../app/src/api/testing/standIn';
import { serverForSuite } from './suite';

const server = await serverForSuite();
const at = (clock: string) => new Date(`2027-03-10T${clock}:00+01:00`).toISOString();
const refusal = (status: number, code: string, details = {}) => ({ status, problem: { code, ...details } });

/** Each gives a new studio with two stations and a 90-minute service. */
const BACKENDS = {
  'the server': async () => {
    const { admin } = await server.emptyStudio();
    for (const name of ['Wash 1', 'Wash 2']) await admin.post('/stations', { name });
    await admin.post('/services', { name: 'Premium wash', durationMin: 90, price: '180', vatRate: '23' });
    return { connection: { server: server.url }, account: { email: admin.email, password: admin.password } };
  },
  'the stand-in': async () => ({
    connection: { server: 'https://studio.example', adapter: createStandIn().adapter },
    account: OWNER,
  }),
};

describe.each(Object.entries(BACKENDS))('through the app’s client, %s', (_name, start) => {
  async function signedIn() {
    const { connection, account } = await start();
    const connect = (more: Partial<Connection> = {}) => createClient({ ...connection, ...more });
    const tokens = await connect().call(auth.login, { body: account });
    const { call, send } = connect({ tokens });
    const { stations, services } = (await call(sync, { query: {} })).rows;
    const customer = await call(createCustomer, { body: { name: 'Łukasz Wójcik', phone: '512 345 678' } });
    const vehicle = await call(createVehicle, { body: { customerId: customer.id, plate: 'kr 7h219' } });
    const parties = { customerId: customer.id, vehicleId: vehicle.id, stationId: stations![0]!.id };
    const book = (clock: string, fields = {}) =>
      call(createBooking, {
        body: { ...parties, serviceIds: [services![0]!.id], start: at(clock), ...fields },
      });
    return { account, connect, tokens, call, send, stations: stations!, customer, vehicle, book };
  }

  test('refuses unknown accounts, wrong passwords and requests without a token', async () => {
    const { connect, account } = await signedIn();
    for (const wrong of [{ email: 'nobody@example.com' }, { password: 'not the password' }]) {
      await expect(connect().call(auth.login, { body: { ...account, ...wrong } })).rejects.toMatchObject(
        refusal(401, 'invalid_credentials', { message: auth.NO_ACCOUNT }),
      );
    }
    await expect(connect().call(sync, { query: {} })).rejects.toMatchObject(refusal(401, 'unauthorized'));
  });

  test('renews a stale access token once, but not after signing out', async () => {
    const { connect, tokens } = await signedIn();
    const [onRefreshed, onEnded] = [vi.fn(), vi.fn()];
    const { call } = connect({ tokens: { ...tokens, accessToken: 'stale' }, onRefreshed, onEnded });
    await Promise.all([call(sync, { query: {} }), call(sync, { query: {} })]);
    expect(onRefreshed).toHaveBeenCalledOnce();
    await call(auth.logout, {});
    await expect(call(sync, { query: {} })).rejects.toMatchObject({ status: 401 });
    expect(onEnded).toHaveBeenCalledWith('expired');
  });

  test('syncs a full copy, then waits for what changes', async () => {
    const { call, send, customer, vehicle, tokens } = await signedIn();
    const full = await call(sync, { query: {} });
    expect(full).toMatchObject({
      reset: true,
      more: false,
      rows: { users: [tokens.user], customers: [customer] },
    });
    expect(full.rows.vehicles).toMatchObject([{ id: vehicle.id }]);
    const waiting = call(sync, { query: { cursor: full.cursor, wait: 50 } });
    const { data, version } = await send(requestFor(createCustomer, { body: { name: 'Anna Nowak' } }));
    const page = await waiting;
    expect(page).toMatchObject({ reset: false, version, removed: [] });
    expect(page.rows).toEqual({ customers: [data] });
  });

  test('stores phones and plates in one form, and names bad fields', async () => {
    const { call, customer, vehicle } = await signedIn();
    expect(customer).toMatchObject({
      phone: '+48512345678',
      email: null,
      preferredChannel: 'sms',
      visits: 0,
    });
    expect(vehicle).toMatchObject({ plate: 'KR7H219', make: '', year: null, archived: false });
    expect(await call(getCustomer, { params: customer })).toEqual(customer);
    expect(await call(getVehicle, { params: vehicle })).toEqual(vehicle);
    await expect(call(createCustomer, { body: { name: ' ', email: 'nope' } })).rejects.toMatchObject(
      refusal(400, 'invalid', { fields: { name: 'Enter a name', email: expect.any(String) } }),
    );
    await expect(call(getCustomer, { params: { id: randomUUID() } })).rejects.toMatchObject(
      refusal(404, 'not_found'),
    );
    await expect(
      call(createVehicle, { body: { customerId: customer.id, plate: 'KR7 H219' } }),
    ).rejects.toMatchObject(
      refusal(409, 'duplicate_plate', { vehicleId: vehicle.id, customerId: customer.id }),
    );
  });

  test('carries edits to bookings, and refuses an edit that clashes', async () => {
    const { call, customer, vehicle, book } = await signedIn();
    const booking = await book('10:00');
    const rename = (name: string) =>
      call(updateCustomer, { params: customer, body: { name, was: { name: customer.name } } });
    await rename('Łukasz Nowak');
    await expect(rename('Łukasz Mazur')).rejects.toMatchObject(
      refusal(409, 'edit_conflict', { current: { name: 'Łukasz Nowak' } }),
    );
    const replated = await call(updateVehicle, { params: vehicle, body: { plate: 'WA 12345' } });
    expect(replated.formerPlates).toEqual(['KR7H219']);
    expect(await call(getBooking, { params: booking })).toMatchObject({
      customerName: 'Łukasz Nowak',
      plate: 'WA12345',
    });
  });

  test('books once for one id, and answers an overlap with the next free slot', async () => {
    const { book, stations } = await signedIn();
    const booking = await book('10:00', { id: randomUUID() });
    expect(booking).toMatchObject({ end: at('11:30'), status: 'pending', total: '180.00', plate: 'KR7H219' });
    expect(await book('10:00', { id: booking.id })).toEqual(booking);
    await expect(book('11:00')).rejects.toMatchObject(
      refusal(409, 'station_busy', { nextFreeSlot: { start: at('11:30'), end: at('13:00') } }),
    );
    await book('11:30');
    await book('11:00', { stationId: stations[1]!.id });
  });

  test('moves a booking unless it would overlap, and frees a cancelled one’s time', async () => {
    const { call, book } = await signedIn();
    const [first, second] = [await book('10:00'), await book('12:00')];
    const move = (clock: string) => call(updateBooking, { params: first, body: { start: at(clock) } });
    expect(await move('10:30')).toMatchObject({ end: at('12:00') });
    await expect(move('11:00')).rejects.toMatchObject(refusal(409, 'station_busy'));
    await call(setBookingStatus, { params: second, body: { status: 'cancelled' } });
    await move('11:00');
    await expect(call(updateBooking, { params: second, body: { notes: 'Late' } })).rejects.toMatchObject(
      refusal(409, 'booking_closed'),
    );
    await expect(call(setBookingStatus, { params: first, body: { status: 'ready' } })).rejects.toMatchObject(
      refusal(409, 'invalid_status'),
    );
  });
});
