import type { Booking } from '@studio/core/bookings/model';
import { changesTo } from '@studio/core/contract/edits';
import { updateRow } from '../database/rows';
import type { Scope } from '../scope';

type Essentials = Pick<
  Booking,
  'customerId' | 'vehicleId' | 'stationId' | 'start' | 'end' | 'services' | 'extensionMin' | 'total'
>;
export type NewBooking = Essentials & Partial<Pick<Booking, 'id' | 'status' | 'notes' | 'seriesId'>>;
export type BookingChanges = Partial<Omit<NewBooking, 'id'>>;

/** Every new booking is stored through here. */
export async function insertBooking({ tx, user }: Scope, booking: NewBooking): Promise<Booking> {
  return tx
    .insertInto('bookings')
    .values({ ...booking, services: JSON.stringify(booking.services), createdBy: user?.id })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Every change to a booking is stored through here, which logs who changed what. The caller checks the rules. */
export async function changeBooking(
  { tx, user }: Scope,
  before: Booking,
  changes: BookingChanges,
): Promise<Booking> {
  const { set, was } = changesTo(before, changes);
  const log = Object.entries(set).map(([field, to]) => [field, { from: was[field], to }] as const);
  if (log.length === 0) return before;
  const after = await updateRow(tx, 'bookings', before.id, {
    ...set,
    services: set.services && JSON.stringify(set.services),
  });
  await tx
    .insertInto('bookingChanges')
    .values({ bookingId: before.id, userId: user?.id, changes: JSON.stringify(Object.fromEntries(log)) })
    .execute();
  return after;
}
