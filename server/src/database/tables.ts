import type { Kysely } from 'kysely';
import type { BookingTables } from '../bookings/tables';
import type { CustomerTables } from '../customers/tables';
import type { ImportTables } from '../imports/tables';
import type { StudioTables } from '../studios/tables';

/** Every table, with camel-case names. Times read and write as ISO strings, decimals as strings. */
export type Tables = StudioTables & CustomerTables & BookingTables & ImportTables;

/** A query builder bound to one open transaction. */
export type Tx = Kysely<Tables>;
