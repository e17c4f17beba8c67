import { createBooking, getBooking, setBookingStatus, updateBooking } from '@studio/core/bookings/api';
import type { Booking } from '@studio/core/bookings/model';
import { planBooking } from '@studio/core/bookings/plan';
import { canMoveByHand, isOpen, STATUS_LABEL } from '@studio/core/bookings/status';
import { refuseClashes } from '@studio/core/contract/edits';
import { badInput, ruleRefuses } from '@studio/core/contract/problem';
import type { Service } from '@studio/core/services/model';
import { findRow, requireRow } from '../database/rows';
import type { Tx } from '../database/tables';
import type { Api } from '../http/api';
import { addBookingListRoute } from './listRoute';
import { requireFreeStation } from './stationTime';
import { changeBooking, insertBooking } from './store';

type Parties = Pick<Booking, 'customerId' | 'vehicleId' | 'stationId'>;

/** Checks the records that a booking names, and returns the services that it may use. */
async function checkParties(tx: Tx, { customerId, vehicleId, stationId }: Parties): Promise<Service[]> {
  const [vehicle, station, catalogue] = await Promise.all([
    requireRow(tx, 'vehicles', vehicleId),
    requireRow(tx, 'stations', stationId),
    tx.selectFrom('services').selectAll().where('active', '=', true).execute(),
  ]);
  if (vehicle.customerId !== customerId)
    throw badInput({ vehicleId: 'This vehicle belongs to another customer' });
  if (!station.active) throw badInput({ stationId: 'This station is deactivated' });
  return catalogue;
}

export function addBookingRoutes(api: Api): void {
  addBookingListRoute(api);

  api.route(createBooking, async (scope, { body }) => {
    const earlier = await findRow(scope.tx, 'bookings', body.id);
    if (earlier) return earlier;
    const { id, customerId, vehicleId, stationId, notes, extensionMin = 0 } = body;
    const plan = planBooking({ ...body, extensionMin }, await checkParties(scope.tx, body));
    await requireFreeStation(scope, { stationId, ...plan });
    return insertBooking(scope, { id, customerId, vehicleId, stationId, notes, ...plan });
  });

  api.route(getBooking, ({ tx }, { params }) => requireRow(tx, 'bookings', params.id));

  api.route(updateBooking, async (scope, { params, body: { was, ...edit } }) => {
    const booking = await requireRow(scope.tx, 'bookings', params.id);
    if (!isOpen(booking.status))
      throw ruleRefuses('booking_closed', `${STATUS_LABEL[booking.status]} bookings cannot be changed`);
    const current = { ...booking, serviceIds: booking.services.map((line) => line.serviceId) };
    refuseClashes(current, edit, was);
    const wanted = { ...current, ...edit };
    const { customerId, vehicleId, stationId, notes } = wanted;
    const plan = planBooking(wanted, await checkParties(scope.tx, wanted), booking.services);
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
}
