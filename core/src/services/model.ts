import { z } from 'zod';

export const serviceSchema = z.object({
  id: z.string(),
  studioId: z.string(),
  name: z.string(),
  durationMin: z.number(),
  /** Gross: VAT is included. */
  price: z.string(),
  vatRate: z.string(),
  active: z.boolean(),
});
export type Service = z.output<typeof serviceSchema>;
