import type { Booking } from '../bookings/model';
import { addMonths, dayOf, timeAt, toIso } from '../time';
import type { Entry } from './directory';

/** A customer's car that is in the studio now, and their next booking. */
export type Presence = { current?: Booking; next?: Booking };

export const CUSTOMER_FILTERS = ['all', 'inStudio', 'booked', 'lapsed'] as const;
export type CustomerFilter = (typeof CUSTOMER_FILTERS)[number];
export const LAPSED_AFTER_MONTHS = 6;

export function presenceByCustomer(bookings: Iterable<Booking>, now: number): Map<string, Presence> {
  const nowIso = toIso(now);
  const presence = new Map<string, Presence>();
  for (const booking of bookings) {
    const { status, customerId } = booking;
    const known = presence.get(customerId);
    const awaited = (status === 'pending' || status === 'confirmed') && booking.end > nowIso;
    if (status === 'in_progress' || status === 'ready')
      presence.set(customerId, { ...known, current: booking });
    else if (awaited && (!known?.next || booking.start < known.next.start))
      presence.set(customerId, { ...known, next: booking });
  }
  return presence;
}

/** A lapsed customer has visited, but not lately, and has nothing booked. */
export function filterTest(
  filter: CustomerFilter,
  presence: ReadonlyMap<string, Presence>,
  now: number,
  zone: string,
): (entry: Entry) => boolean {
  const lately = toIso(timeAt(addMonths(dayOf(now, zone), -LAPSED_AFTER_MONTHS), 0, zone));
  const tests: Record<CustomerFilter, (entry: Entry) => boolean> = {
    all: () => true,
    inStudio: ({ customer }) => presence.get(customer.id)?.current !== undefined,
    booked: ({ customer }) => presence.get(customer.id)?.next !== undefined,
    lapsed: ({ customer: { id, lastVisitAt } }) =>
      lastVisitAt !== null && lastVisitAt < lately && !presence.has(id),
  };
  return tests[filter];
}

/** The index letter. Digits, signs and scripts without capitals go under #. */
export function initialOf(entry: Entry): string {
  const first = entry.sortKey.charAt(0);
  const capital = first.toUpperCase();
  return capital === first ? '#' : capital;
}
