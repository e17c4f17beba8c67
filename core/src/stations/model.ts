import { z } from 'zod';

export const stationSchema = z.object({
  id: z.string(),
  studioId: z.string(),
  name: z.string(),
  active: z.boolean(),
  sortOrder: z.number(),
});
export type Station = z.output<typeof stationSchema>;
