import { z } from 'zod';
import { was } from '../contract/edits';
import { endpoint } from '../contract/endpoint';
import { byId, id, instant, money, optionalText, whole } from '../contract/fields';
import { pageOf, pageQuery } from '../contract/paging';
import { LIMITS } from '../limits';
import { DAY } from '../time';
import { plate } from '../vehicles/api';
import { bookingChangeSchema, bookingSchema } from './model';
import { bookingStatus } from './status';

export const STATION_BUSY = 'Station busy at this time';

export const bookingFields = z.object({
  customerId: id('Choose a customer'),
  vehicleId: id('Choose a vehicle'),
  stationId: id('Choose a station'),
  serviceIds: z
    .array(id(), 'Choose at least one service')
    .min(1, 'Choose at least one service')
    .max(LIMITS.servicesPerBooking),
  start: instant,
  extensionMin: whole(0, LIMITS.extensionMin).optional(),
  /** Price overrides by service id. */
  prices: z.record(id(), money).optional(),
  notes: optionalText().optional(),
});

/** What, where and when: everything but the car. */
export const bookingTerms = bookingFields.omit({ customerId: true, vehicleId: true });

export const createBooking = endpoint({
  method: 'POST',
  path: '/bookings',
  summary: 'Book a car; 409 `station_busy` carries `nextFreeSlot`',
  status: 201,
  body: bookingFields.extend({ id: id().optional(), sendConfirmation: z.boolean().optional() }),
  response: bookingSchema,
});

export const listBookings = endpoint({
  method: 'GET',
  path: '/bookings',
  summary: 'List the bookings that overlap a range, by start',
  query: pageQuery
    .extend({ from: instant, to: instant })
    .refine(({ from, to }) => from < to, { path: ['to'], message: 'Must be after from' })
    .refine(({ from, to }) => !(Date.parse(to) - Date.parse(from) > LIMITS.rangeDays * DAY), {
      path: ['to'],
      message: `Ask for at most ${LIMITS.rangeDays} days`,
    }),
  response: pageOf(bookingSchema),
});

export const getBooking = endpoint({
  method: 'GET',
  path: '/bookings/:id',
  summary: 'Read a booking',
  params: byId,
  response: bookingSchema,
});

export const updateBooking = endpoint({
  method: 'PATCH',
  path: '/bookings/:id',
  summary: 'Move, extend or edit an open booking',
  params: byId,
  body: bookingFields.partial().extend({ was }),
  response: bookingSchema,
});

export const setBookingStatus = endpoint({
  method: 'POST',
  path: '/bookings/:id/status',
  summary: 'Confirm, start, mark ready, cancel or record a no-show',
  params: byId,
  body: z.object({ status: bookingStatus }),
  response: bookingSchema,
});

export const bookWalkIn = endpoint({
  method: 'POST',
  path: '/bookings/walk-in',
  summary: 'Book a car by its plate alone, as confirmed; an unknown plate gets a customer named Walk-in',
  status: 201,
  body: bookingTerms.extend({ id: id().optional(), plate }),
  response: bookingSchema,
});

export const freeStation = endpoint({
  method: 'POST',
  path: '/bookings/:id/free-station',
  summary: 'Cut the end of a no-show or a finished job back to now, or to an earlier `at`',
  params: byId,
  body: z.object({ at: instant.optional() }).nullish(),
  response: bookingSchema,
});

export const listBookingChanges = endpoint({
  method: 'GET',
  path: '/bookings/:id/changes',
  summary: 'Read who changed what, newest first',
  params: byId,
  response: z.object({ items: z.array(bookingChangeSchema) }),
});
