import { z } from 'zod';

/** Time in which a station takes no bookings, such as lunch or repairs. */
export const blockSchema = z.object({
  id: z.string(),
  stationId: z.string(),
  start: z.string(),
  end: z.string(),
  label: z.string(),
});
export type Block = z.output<typeof blockSchema>;
