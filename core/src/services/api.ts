import { z } from 'zod';
import { endpoint } from '../contract/endpoint';
import { byId, decimal, id, money, requiredText, whole } from '../contract/fields';
import { pageOf, pageQuery } from '../contract/paging';
import { LIMITS } from '../limits';
import { serviceSchema } from './model';

export const serviceFields = z.object({
  name: requiredText('Enter the service’s name'),
  durationMin: whole(1, LIMITS.bookingMin),
  price: money,
  vatRate: decimal(99.99),
  active: z.boolean().optional(),
});

export const listServices = endpoint({
  method: 'GET',
  path: '/services',
  summary: 'List services by name',
  query: pageQuery,
  response: pageOf(serviceSchema),
});

export const createService = endpoint({
  method: 'POST',
  path: '/services',
  summary: 'Add a service',
  access: 'admin',
  status: 201,
  body: serviceFields.extend({ id: id().optional() }),
  response: serviceSchema,
});

export const updateService = endpoint({
  method: 'PATCH',
  path: '/services/:id',
  summary: 'Edit, deactivate or reactivate a service',
  access: 'admin',
  params: byId,
  body: serviceFields.partial(),
  response: serviceSchema,
});
