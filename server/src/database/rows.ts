import { notFound } from '@studio/core/contract/problem';
import type { SyncedTable } from '@studio/core/sync/api';
import type { Selectable, Updateable } from 'kysely';
import type { Tables, Tx } from './tables';

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

// Kysely cannot follow a generic table name. All synced tables share the columns that are used here.
const anySynced = (table: SyncedTable): 'stations' => table as 'stations';

/** The undeleted row, if there is one. Takes an absent id, so that a create can look for its own earlier attempt. */
export async function findRow<Table extends SyncedTable>(
  tx: Tx,
  table: Table,
  id: string | undefined,
): Promise<Row<Table> | undefined> {
  if (id === undefined) return undefined;
  const row = await tx
    .selectFrom(anySynced(table))
    .selectAll()
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return row as Row<Table> | undefined;
}

/** The undeleted row, or a 404. */
export async function requireRow<Table extends SyncedTable>(
  tx: Tx,
  table: Table,
  id: string,
): Promise<Row<Table>> {
  const row = await findRow(tx, table, id);
  if (!row) throw notFound(table.slice(0, -1));
  return row;
}

/** Sets the defined fields of an undeleted row and returns it, or answers 404. */
export async function updateRow<Table extends SyncedTable>(
  tx: Tx,
  table: Table,
  id: string,
  changes: Updateable<Tables[Table]>,
): Promise<Row<Table>> {
  const row = await tx
    .updateTable(anySynced(table))
    .set({ ...(changes as object), version: 0 })
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw notFound(table.slice(0, -1));
  return row as Row<Table>;
}
