import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { SYNCED_TABLES, type RowOf, type SyncedTable, type SyncPage } from '@studio/core/sync/api';
import type { CopyPosition } from '../../services/savedCopy';

export type Table<Name extends SyncedTable> = ReadonlyMap<string, RowOf<Name>>;
export type Tables = { [Name in SyncedTable]: Table<Name> };

/** The server's rows as this phone last saw them. Unsent edits are never written into it. */
export type CopyState = CopyPosition & { tables: Tables };

const EMPTY: CopyState = {
  tables: Object.fromEntries(SYNCED_TABLES.map((name) => [name, new Map()])) as unknown as Tables,
  version: 0,
  generation: 0,
};

export const pageReceived = createAction<SyncPage>('copy/pageReceived');
export const copyRestored = createAction<CopyState>('copy/restored');
export const caughtUp = createAction<number>('copy/caughtUp');

function applyPage(tables: Tables, { rows, removed }: SyncPage): Tables {
  const changed = SYNCED_TABLES.filter(
    (name) => rows[name] || removed.some(({ table }) => table === name),
  ).map((name) => {
    const table = new Map<string, unknown>(tables[name]);
    for (const row of rows[name] ?? []) table.set(row.id, row);
    for (const gone of removed) if (gone.table === name) table.delete(gone.id);
    return [name, table] as const;
  });
  return { ...tables, ...Object.fromEntries(changed) };
}

// Written without Immer, which would walk and freeze every row.
export function copyReducer(state: CopyState = EMPTY, action: UnknownAction): CopyState {
  if (copyRestored.match(action)) return action.payload;
  if (caughtUp.match(action)) return { ...state, syncedAt: action.payload };
  if (!pageReceived.match(action)) return state;
  const page = action.payload;
  const before = page.reset ? { ...EMPTY, generation: state.generation + 1 } : state;
  // Tables arrive in order, so the first customer means that the calendar is whole.
  const calendarWhole = page.version > 0 || page.rows.customers !== undefined;
  return {
    ...before,
    tables: applyPage(before.tables, page),
    cursor: page.cursor,
    version: page.version,
    heldFrom: before.heldFrom ?? (calendarWhole ? page.windowStart : undefined),
  };
}
