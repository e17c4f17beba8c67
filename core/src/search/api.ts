import { endpoint } from '../contract/endpoint';
import { text } from '../contract/fields';
import { pageOf, pageQuery } from '../contract/paging';
import { customerSchema } from '../customers/model';
import { MAX_QUERY_LENGTH } from './query';

export const listCustomers = endpoint({
  method: 'GET',
  path: '/customers',
  summary: 'List customers A–Z, or with q the best matches by name, phone, plate, VIN or email',
  query: pageQuery.extend({ q: text(MAX_QUERY_LENGTH).optional() }),
  response: pageOf(customerSchema),
});
