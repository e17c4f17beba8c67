import {
  bookWalkIn,
  createBooking,
  freeStation,
  getBooking,
  listBookingChanges,
  setBookingStatus,
  updateBooking,
  type bookingFields,
} from '@studio/core/bookings/api';
import { freedEnd, leavesStationIdle } from '@studio/core/bookings/freeing';
import type { Booking } from '@studio/core/bookings/model';
import { planBooking, replanBooking } from '@studio/core/bookings/plan';
import { canMoveByHand, isOpen, STATUS_LABEL } from '@studio/core/bookings/status';
import { refuseClashes } from '@studio/core/contract/edits';
import { badInput, ruleRefuses } from '@studio/core/contract/problem';
import type { Service } from '@studio/core/services/model';
import type { z } from 'zod';
import { keptCustomerId } from '../customers/merges';
import { findRow, requireRow } from '../database/rows';
import type { Tx } from '../database/tables';
import type { Api } from '../http/api';
import type { Scope } from '../scope';
import { addBookingListRoute } from './listRoute';
import { requireFreeStation } from './stationTime';
import { changeBooking, insertBooking } from './store';
import { carWithPlate } from './walkIn';

const LOG_LENGTH = 200;

type Parties = Pick<Booking, 'customerId' | 'vehicleId' | 'stationId'>;

/** Checks the records that a booking names. Returns its customer, following a merge, and the services that it may use. */
async function checkParties(
  tx: Tx,
  { customerId, vehicleId, stationId }: Parties,
): Promise<{ customerId: string; catalogue: Service[] }> {
  const [vehicle, station, catalogue] = await Promise.all([
    requireRow(tx, 'vehicles', vehicleId),
    requireRow(tx, 'stations', stationId),
    tx.selectFrom('services').selectAll().where('active', '=', true).execute(),
  ]);
  if (vehicle.customerId !== customerId && vehicle.customerId !== (await keptCustomerId(tx, customerId)))
    throw badInput({ vehicleId: 'This vehicle belongs to another customer' });
  if (!station.active) throw badInput({ stationId: 'This station is deactivated' });
  return { customerId: vehicle.customerId, catalogue };
}

async function book(
  scope: Scope,
  wanted: z.output<typeof bookingFields> & Partial<Pick<Booking, 'id' | 'status'>>,
): Promise<Booking> {
  const { id, status, vehicleId, stationId, notes, extensionMin = 0 } = wanted;
  const { customerId, catalogue } = await checkParties(scope.tx, wanted);
  const plan = planBooking({ ...wanted, extensionMin }, catalogue);
  await requireFreeStation(scope, { stationId, ...plan });
  return insertBooking(scope, { id, status, customerId, vehicleId, stationId, notes, ...plan });
}

export function addBookingRoutes(api: Api): void {
  addBookingListRoute(api);

  api.route(
    createBooking,
    async (scope, { body }) => (await findRow(scope.tx, 'bookings', body.id)) ?? book(scope, body),
  );

  api.route(bookWalkIn, async (scope, { body }) => {
    const earlier = await findRow(scope.tx, 'bookings', body.id);
    return (
      earlier ?? book(scope, { ...body, ...(await carWithPlate(scope.tx, body.plate)), status: 'confirmed' })
    );
  });

  api.route(getBooking, ({ tx }, { params }) => requireRow(tx, 'bookings', params.id));

  api.route(updateBooking, async (scope, { params, body: { was, ...edit } }) => {
    const booking = await requireRow(scope.tx, 'bookings', params.id);
    if (!isOpen(booking.status))
      throw ruleRefuses('booking_closed', `${STATUS_LABEL[booking.status]} bookings cannot be changed`);
    const current = { ...booking, serviceIds: booking.services.map((line) => line.serviceId) };
    refuseClashes(current, edit, was);
    const wanted = { ...current, ...edit };
    const { vehicleId, stationId, notes } = wanted;
    const { customerId, catalogue } = await checkParties(scope.tx, wanted);
    const plan = replanBooking(booking, wanted, catalogue);
    await requireFreeStation(scope, { id: booking.id, stationId, ...plan });
    return changeBooking(scope, booking, { customerId, vehicleId, stationId, notes, ...plan });
  });

  api.route(setBookingStatus, async (scope, { params, body: { status } }) => {
    const booking = await requireRow(scope.tx, 'bookings', params.id);
    if (booking.status !== status && !canMoveByHand(booking.status, status)) {
      throw ruleRefuses(
        'invalid_status',
        `A booking cannot go from ${STATUS_LABEL[booking.status]} to ${STATUS_LABEL[status]}`,
      );
    }
    return changeBooking(scope, booking, { status });
  });

  api.route(freeStation, async (scope, { params, body }) => {
    const booking = await requireRow(scope.tx, 'bookings', params.id);
    const at = Math.min(Date.now(), body?.at ? Date.parse(body.at) : Infinity);
    if (!leavesStationIdle(booking.status) || at <= Date.parse(booking.start))
      throw ruleRefuses(
        'invalid_status',
        'Only a no-show or a finished job that has begun can free its station',
      );
    return changeBooking(scope, booking, { end: freedEnd(booking, at) ?? booking.end });
  });

  api.route(listBookingChanges, async ({ tx }, { params }) => {
    await requireRow(tx, 'bookings', params.id);
    const log = tx.selectFrom('bookingChanges').selectAll().where('bookingId', '=', params.id);
    return { items: await log.orderBy('at', 'desc').limit(LOG_LENGTH).execute() };
  });
}
