import { z } from 'zod';
import { was } from '../contract/edits';
import { endpoint } from '../contract/endpoint';
import { byId, id, optionalEmail, optionalText, requiredText } from '../contract/fields';
import { contactChannel, customerSchema } from './model';

export const customerFields = z.object({
  name: requiredText('Enter a name'),
  /** As typed. `requirePhone` reads it with the studio's country. */
  phone: optionalText(40).optional(),
  email: optionalEmail.optional(),
  preferredChannel: contactChannel.optional(),
  marketingConsent: z.boolean().optional(),
  notes: optionalText().optional(),
});

export const createCustomer = endpoint({
  method: 'POST',
  path: '/customers',
  summary: 'Add a customer',
  status: 201,
  body: customerFields.extend({ id: id().optional() }),
  response: customerSchema,
});

export const getCustomer = endpoint({
  method: 'GET',
  path: '/customers/:id',
  summary: 'Read a customer',
  params: byId,
  response: customerSchema,
});

export const updateCustomer = endpoint({
  method: 'PATCH',
  path: '/customers/:id',
  summary: 'Edit a customer',
  params: byId,
  body: customerFields.partial().extend({ was }),
  response: customerSchema,
});
