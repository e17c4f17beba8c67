import { z } from 'zod';
import { id } from '../contract/fields';
import { openSpan, type Hours } from '../studios/hours';
import { dayOf, MINUTE, timeAt, toIso, type Day } from '../time';
import { plate } from '../vehicles/api';
import { bookingTerms } from './api';

const STEP = 5 * MINUTE;
const USUAL_OPENING = 9 * 60;

/** A car on file, or the plate of a walk-in. */
const bookedCar = z.union(
  [z.object({ customerId: id(), vehicleId: id() }), z.object({ plate })],
  'Choose a car',
);
export type BookedCar = z.output<typeof bookedCar>;

export const bookingDraft = bookingTerms.extend({ car: bookedCar });

/** Where a new booking starts until a time is chosen: about now today, and at opening on another day. */
export function suggestedStart(day: Day | undefined, now: number, hours: Hours): string {
  if (!day || day === dayOf(now, hours.timezone)) return toIso(Math.ceil(now / STEP) * STEP);
  const opening = hours.openingHours && openSpan(day, hours);
  return toIso(opening?.start ?? timeAt(day, USUAL_OPENING, hours.timezone));
}
