import { z } from 'zod';
import { blockSchema } from '../blocks/model';
import { bookingSchema } from '../bookings/model';
import { endpoint } from '../contract/endpoint';
import { text, whole } from '../contract/fields';
import { customerSchema } from '../customers/model';
import { serviceSchema } from '../services/model';
import { stationSchema } from '../stations/model';
import { studioSchema } from '../studios/model';
import { userSchema } from '../users/model';
import { vehicleSchema } from '../vehicles/model';

/** What a phone keeps a copy of, in the order in which it is sent: the calendar comes first. */
const syncedRows = z.object({
  studios: z.array(studioSchema),
  users: z.array(userSchema),
  stations: z.array(stationSchema),
  services: z.array(serviceSchema),
  blocks: z.array(blockSchema),
  bookings: z.array(bookingSchema),
  customers: z.array(customerSchema),
  vehicles: z.array(vehicleSchema),
});

const syncedTable = syncedRows.keyof();
export type SyncedTable = z.output<typeof syncedTable>;
export const SYNCED_TABLES = syncedTable.options;
export type RowOf<Table extends SyncedTable> = z.output<typeof syncedRows>[Table][number];

const syncPage = z.object({
  cursor: z.string(),
  more: z.boolean(),
  /** True on the first page of a full copy: whatever the caller held before is void. */
  reset: z.boolean(),
  /** With this page, the caller has every change up to this value of the studio's change counter. */
  version: z.number(),
  /** A full copy leaves out the blocks and finished bookings that ended before this instant. */
  windowStart: z.string(),
  rows: syncedRows.partial(),
  removed: z.array(z.object({ table: syncedTable, id: z.string() })),
});
export type SyncPage = z.output<typeof syncPage>;

export const sync = endpoint({
  method: 'GET',
  path: '/sync',
  summary: 'Read changes since a cursor; with `wait`, hold until there is one',
  query: z.object({ cursor: text(1000).optional(), wait: whole(0, 60).optional() }),
  response: syncPage,
});
