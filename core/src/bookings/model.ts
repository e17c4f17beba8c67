import { z } from 'zod';
import { bookingStatus } from './status';

/** A service as it stood when it was booked. */
export const bookingServiceSchema = z.object({
  serviceId: z.string(),
  name: z.string(),
  priceAtBooking: z.string(),
  vatRate: z.string(),
  durationAtBooking: z.number(),
});
export type BookingService = z.output<typeof bookingServiceSchema>;

export const bookingSchema = z.object({
  id: z.string(),
  studioId: z.string(),
  customerId: z.string(),
  vehicleId: z.string(),
  stationId: z.string(),
  start: z.string(),
  end: z.string(),
  status: bookingStatus,
  services: z.array(bookingServiceSchema),
  extensionMin: z.number(),
  total: z.string(),
  notes: z.string().nullable(),
  /** Shared by the bookings of one repeat. */
  seriesId: z.string().nullable(),
  reminderSentAt: z.string().nullable(),
  createdBy: z.string().nullable(),
  createdAt: z.string(),
  plate: z.string(),
  customerName: z.string(),
});
export type Booking = z.output<typeof bookingSchema>;

export const bookingChangeSchema = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  at: z.string(),
  changes: z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() })),
});
export type BookingChange = z.output<typeof bookingChangeSchema>;
