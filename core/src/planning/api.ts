import { z } from 'zod';
import { bookingSchema } from '../bookings/model';
import { endpoint } from '../contract/endpoint';
import { byId, day, id, instant, whole } from '../contract/fields';
import { LIMITS } from '../limits';

const changedBookings = z.object({ items: z.array(bookingSchema) });

export const extendAndPush = endpoint({
  method: 'POST',
  path: '/bookings/:id/running-late',
  summary: 'Extend a booking and push the later ones, all or nothing; 409 `plan_changed` carries `moves`',
  params: byId,
  body: z.object({
    /** The booking's whole extension, including what it had before. */
    extensionMin: whole(1, LIMITS.extensionMin),
    /** The pushes that the user agreed to. Nothing is saved unless exactly these are needed. */
    moves: z.array(z.object({ id: id(), start: instant })).max(LIMITS.page),
  }),
  response: changedBookings,
});

export const repeatRule = z.object({ everyWeeks: whole(1, 52), until: day, skip: z.array(day).max(60) });
export type RepeatRule = z.output<typeof repeatRule>;

export const repeatBooking = endpoint({
  method: 'POST',
  path: '/bookings/:id/repeat',
  summary: 'Repeat a booking every N weeks, up to a year; 409 `repeat_clashes` carries the `days` to skip',
  status: 201,
  params: byId,
  body: repeatRule.partial({ skip: true }),
  response: changedBookings,
});

export const cancelFollowing = endpoint({
  method: 'POST',
  path: '/bookings/:id/cancel-following',
  summary: 'Cancel a booking of a series and all that follow it, except those already started',
  params: byId,
  response: changedBookings,
});
