import { z } from 'zod';
import { bookingSchema, type Booking } from '../bookings/model';
import { endpoint } from '../contract/endpoint';
import { byId, id } from '../contract/fields';
import { pageOf, pageQuery } from '../contract/paging';
import { dayOf } from '../time';

export const historyItem = bookingSchema.extend({ kind: z.literal('booking') });
export type HistoryItem = z.output<typeof historyItem>;

export const customerHistory = endpoint({
  method: 'GET',
  path: '/customers/:id/history',
  summary: "Read a customer's history, newest first",
  params: byId,
  query: pageQuery.extend({ vehicleId: id().optional() }),
  response: pageOf(historyItem),
});

export const vehicleHistory = endpoint({
  method: 'GET',
  path: '/vehicles/:id/history',
  summary: "Read a vehicle's history under all its owners, newest first",
  params: byId,
  query: pageQuery,
  response: pageOf(historyItem),
});

/** The pages read so far with a phone's own bookings laid over them, newest first and without a gap. */
export function joinHistory(read: readonly Booking[], held: readonly Booking[], more: boolean): Booking[] {
  const oldest = (more && read.at(-1)?.start) || '';
  const rows = [...read, ...held.filter(({ start }) => start >= oldest)];
  return [...new Map(rows.map((row) => [row.id, row])).values()].sort(
    (a, b) => Date.parse(b.start) - Date.parse(a.start),
  );
}

export function byYear(bookings: readonly Booking[], zone: string): [year: string, bookings: Booking[]][] {
  const years = new Map<string, Booking[]>();
  for (const booking of bookings) {
    const year = dayOf(Date.parse(booking.start), zone).slice(0, 4);
    years.set(year, [...(years.get(year) ?? []), booking]);
  }
  return [...years];
}

/** The earliest booking that is still to be started. */
export function nextVisit(bookings: readonly Booking[], now: number): Booking | undefined {
  return bookings
    .filter(({ status, end }) => (status === 'pending' || status === 'confirmed') && Date.parse(end) > now)
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start))[0];
}
