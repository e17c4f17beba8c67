import { z } from 'zod';
import { visitFigures } from '../customers/model';

export const vehicleSchema = z.object({
  id: z.string(),
  customerId: z.string(),
  plate: z.string(),
  formerPlates: z.array(z.string()),
  make: z.string(),
  model: z.string(),
  year: z.number().nullable(),
  colour: z.string().nullable(),
  vin: z.string().nullable(),
  /** The pinned note. */
  notes: z.string().nullable(),
  archived: z.boolean(),
  qrToken: z.string(),
  ...visitFigures.shape,
});
export type Vehicle = z.output<typeof vehicleSchema>;

export const makeAndModel = (vehicle: Pick<Vehicle, 'make' | 'model'>): string =>
  `${vehicle.make} ${vehicle.model}`.trim();
