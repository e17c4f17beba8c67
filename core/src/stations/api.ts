import { z } from 'zod';
import { done, endpoint } from '../contract/endpoint';
import { byId, id, requiredText, whole } from '../contract/fields';
import { pageOf, pageQuery } from '../contract/paging';
import { stationSchema } from './model';

export const stationFields = z.object({
  name: requiredText('Enter the station’s name', 60),
  active: z.boolean().optional(),
  sortOrder: whole(0, 100_000).optional(),
});

export const listStations = endpoint({
  method: 'GET',
  path: '/stations',
  summary: 'List stations in column order',
  query: pageQuery,
  response: pageOf(stationSchema),
});

export const createStation = endpoint({
  method: 'POST',
  path: '/stations',
  summary: 'Add a station',
  access: 'admin',
  status: 201,
  body: stationFields.extend({ id: id().optional() }),
  response: stationSchema,
});

export const updateStation = endpoint({
  method: 'PATCH',
  path: '/stations/:id',
  summary: 'Rename, deactivate or reactivate a station',
  access: 'admin',
  params: byId,
  body: stationFields.partial(),
  response: stationSchema,
});

export const orderStations = endpoint({
  method: 'POST',
  path: '/stations/order',
  summary: 'Put stations in the given order',
  access: 'admin',
  body: z.object({ ids: z.array(id()).max(500) }),
  response: done,
});
