import {
  createBooking,
  getBooking,
  setBookingStatus,
  STATION_BUSY,
  updateBooking,
} from '@studio/core/bookings/api';
import type { Booking } from '@studio/core/bookings/model';
import { planBooking, type PlanInput } from '@studio/core/bookings/plan';
import { nextFreeSlot } from '@studio/core/bookings/slots';
import { canMoveByHand, holdsStation, isOpen, STATUS_LABEL } from '@studio/core/bookings/status';
import { refuseClashes } from '@studio/core/contract/edits';
import { badInput, ruleRefuses } from '@studio/core/contract/problem';
import { overlaps, spanOf, toIso } from '@studio/core/time';
import { newId, type Records } from './records';
import { route, type Route } from './route';

type Parties = Pick<Booking, 'customerId' | 'vehicleId'>;
type Wanted = PlanInput & Omit<Booking, 'end' | 'total' | 'plate' | 'customerName'>;

const labelsOf = (records: Records, { customerId, vehicleId }: Parties) => ({
  plate: records.require('vehicles', vehicleId).plate,
  customerName: records.require('customers', customerId).name,
});

/** Carries a changed name or plate to the customer's bookings. */
export function relabelBookings(records: Records, customerId: string): void {
  for (const booking of records.all('bookings')) {
    if (booking.customerId === customerId)
      records.put('bookings', { ...booking, ...labelsOf(records, booking) });
  }
}

function requireFreeStation(records: Records, booking: Booking): void {
  const busy = [
    ...records.all('bookings').filter(({ status }) => holdsStation(status)),
    ...records.all('blocks'),
  ]
    .filter(({ id, stationId }) => stationId === booking.stationId && id !== booking.id)
    .map(spanOf);
  if (!busy.some((span) => overlaps(span, spanOf(booking)))) return;
  const slot = nextFreeSlot(spanOf(booking), busy, records.studio);
  throw ruleRefuses('station_busy', STATION_BUSY, {
    nextFreeSlot: slot && { start: toIso(slot.start), end: toIso(slot.end) },
  });
}

function place(records: Records, wanted: Wanted): Booking {
  if (records.require('vehicles', wanted.vehicleId).customerId !== wanted.customerId)
    throw badInput({ vehicleId: 'This vehicle belongs to another customer' });
  if (!records.require('stations', wanted.stationId).active)
    throw badInput({ stationId: 'This station is deactivated' });
  const plan = planBooking(wanted, records.all('services'), wanted.services);
  const booking = getBooking.response.parse({ ...wanted, ...plan, ...labelsOf(records, wanted) });
  requireFreeStation(records, booking);
  return records.put('bookings', booking);
}

export const bookingRoutes: Route[] = [
  route(
    createBooking,
    ({ records, userId }, { body }) =>
      records.find('bookings', body.id) ??
      place(records, {
        id: newId(),
        studioId: records.studio.id,
        status: 'pending',
        services: [],
        extensionMin: 0,
        notes: null,
        seriesId: null,
        reminderSentAt: null,
        createdBy: userId,
        createdAt: toIso(Date.now()),
        ...body,
      }),
  ),

  route(getBooking, ({ records }, { params }) => records.require('bookings', params.id)),

  route(updateBooking, ({ records }, { params, body: { was, ...edit } }) => {
    const booking = records.require('bookings', params.id);
    if (!isOpen(booking.status))
      throw ruleRefuses('booking_closed', `${STATUS_LABEL[booking.status]} bookings cannot be changed`);
    const current = { ...booking, serviceIds: booking.services.map((line) => line.serviceId) };
    refuseClashes(current, edit, was);
    return place(records, { ...current, ...edit });
  }),

  route(setBookingStatus, ({ records }, { params, body: { status } }) => {
    const booking = records.require('bookings', params.id);
    if (booking.status !== status && !canMoveByHand(booking.status, status)) {
      throw ruleRefuses(
        'invalid_status',
        `A booking cannot go from ${STATUS_LABEL[booking.status]} to ${STATUS_LABEL[status]}`,
      );
    }
    return records.put('bookings', { ...booking, status });
  }),
];
