import type { ColumnType, Generated } from 'kysely';

/** A jsonb column: read as a value, written as `JSON.stringify` text. */
export type Json<Value> = ColumnType<Value, string, string>;
export type DefaultedJson<Value> = ColumnType<Value, string | undefined, string | null>;

/** A row type in which the listed columns have database defaults. */
export type WithDefaults<Row, Keys extends keyof Row> = Omit<Row, Keys> & {
  [Key in Keys]: Generated<Row[Key]>;
};

export type StudioRow = { studioId: Generated<string>; id: Generated<string> };

/** The columns of a table that phones keep a copy of. */
export type SyncedRow = StudioRow & { version: Generated<number>; deletedAt: string | null };

export type Synced<Row, Defaults extends keyof Row = never> = Omit<
  WithDefaults<Row, Defaults>,
  keyof StudioRow
> &
  SyncedRow;
