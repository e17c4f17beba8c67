/** Limits that the app and the server both enforce. */
export const LIMITS = {
  name: 120,
  note: 2000,
  page: 500,
  extensionMin: 8 * 60,
  bookingMin: 14 * 24 * 60,
  servicesPerBooking: 30,
  /** The widest range that one calendar read may ask for. */
  rangeDays: 366,
  /** How far back a phone keeps finished bookings. */
  copyWindowDays: 60,
  bodyBytes: 1024 * 1024,
} as const;
