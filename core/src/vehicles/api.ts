import { z } from 'zod';
import { was } from '../contract/edits';
import { endpoint } from '../contract/endpoint';
import { byId, id, optionalText, optionalWhole, requiredText, text } from '../contract/fields';
import { vehicleSchema } from './model';
import { normalisePlate } from './plates';

export const PLATE_TAKEN = 'A vehicle with this plate exists already';

export const plate = requiredText('Enter the plate', 30)
  .transform(normalisePlate)
  .refine((value) => value.length <= 15, 'Use at most 15 characters');

export const vehicleFields = z.object({
  plate,
  make: text(60).optional(),
  model: text(60).optional(),
  year: optionalWhole(1886, 2100).optional(),
  colour: optionalText(40).optional(),
  vin: optionalText(30)
    .transform((vin) => vin && normalisePlate(vin))
    .refine((vin) => vin === null || /^[A-Z\d]{17}$/.test(vin), 'A VIN has 17 letters and digits')
    .optional(),
  notes: optionalText().optional(),
  archived: z.boolean().optional(),
});

/** `qrUrl` is null until the studio has a public address. */
export const vehicleWithCard = vehicleSchema.extend({ qrUrl: z.string().nullable() });

export const createVehicle = endpoint({
  method: 'POST',
  path: '/vehicles',
  summary: 'Add a vehicle; 409 `duplicate_plate` names the existing one',
  status: 201,
  body: vehicleFields.extend({ id: id().optional(), customerId: id('Choose the owner') }),
  response: vehicleWithCard,
});

export const getVehicle = endpoint({
  method: 'GET',
  path: '/vehicles/:id',
  summary: 'Read a vehicle',
  params: byId,
  response: vehicleWithCard,
});

export const updateVehicle = endpoint({
  method: 'PATCH',
  path: '/vehicles/:id',
  summary: 'Edit or archive a vehicle',
  params: byId,
  body: vehicleFields.partial().extend({ was }),
  response: vehicleWithCard,
});

export const transferVehicle = endpoint({
  method: 'POST',
  path: '/vehicles/:id/transfer',
  summary: 'Give a vehicle a new owner; 409 `open_bookings` until its bookings are settled',
  params: byId,
  body: z.object({ customerId: id('Choose the new owner') }),
  response: vehicleWithCard,
});
