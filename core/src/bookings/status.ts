import { z } from 'zod';

export const bookingStatus = z.enum([
  'pending',
  'confirmed',
  'in_progress',
  'ready',
  'released',
  'cancelled',
  'no_show',
]);
export type BookingStatus = z.output<typeof bookingStatus>;

export const STATUS_LABEL: Record<BookingStatus, string> = {
  pending: 'Pending',
  confirmed: 'Confirmed',
  in_progress: 'In progress',
  ready: 'Ready',
  released: 'Released',
  cancelled: 'Cancelled',
  no_show: 'No-show',
};

export const OPEN_STATUSES: readonly BookingStatus[] = ['pending', 'confirmed', 'in_progress', 'ready'];

export const isOpen = (status: BookingStatus): boolean => OPEN_STATUSES.includes(status);

export const holdsStation = (status: BookingStatus): boolean => status !== 'cancelled';

/** Moves that staff make directly. Only a final release report leads to `released`. */
const MANUAL_MOVES: Partial<Record<BookingStatus, readonly BookingStatus[]>> = {
  pending: ['confirmed', 'cancelled', 'no_show'],
  confirmed: ['in_progress', 'cancelled', 'no_show'],
  in_progress: ['ready'],
};

export const canMoveByHand = (from: BookingStatus, to: BookingStatus): boolean =>
  MANUAL_MOVES[from]?.includes(to) ?? false;
