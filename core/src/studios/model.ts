import { z } from 'zod';

const workingDay = z.object({ open: z.string(), close: z.string() });

export const studioSchema = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  currency: z.string(),
  country: z.string(),
  /** A path on the server, which needs no sign-in. */
  logoUrl: z.string().nullable(),
  reminderHoursBefore: z.number(),
  qrBaseUrl: z.string().nullable(),
  /** Seven entries from Monday, null for a closed weekday. Null as a whole when no hours are set. */
  openingHours: z.array(workingDay.nullable()).nullable(),
  closedDays: z.array(z.string()),
  checklist: z.array(z.string()),
  /** The studio's own wording by message kind. A kind that is missing uses the default. */
  templates: z.record(z.string(), z.string()),
  certificateRetentionMonths: z.number(),
});
export type Studio = z.output<typeof studioSchema>;
