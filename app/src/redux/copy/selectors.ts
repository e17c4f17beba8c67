import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Studio } from '@studio/core/studios/model';
import { SYNCED_TABLES, type SyncedTable } from '@studio/core/sync/api';
import type { User } from '@studio/core/users/model';
import { shallowEqual } from 'react-redux';
import type { Effect } from '../outbox/slice';
import type { RootState } from '../store';
import type { Table } from './slice';

function overlay(rows: ReadonlyMap<string, object>, effects: Effect[]): ReadonlyMap<string, object> {
  if (effects.length === 0) return rows;
  const result = new Map(rows);
  for (const effect of effects) {
    const row = result.get(effect.id);
    if ('remove' in effect) result.delete(effect.id);
    else if ('create' in effect) result.set(effect.id, row ?? effect.create);
    else if (row) result.set(effect.id, { ...row, ...effect.set });
  }
  return result;
}

// The default memoiser keeps a result for as long as its arguments live, which here would be whole tables.
const LATEST_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

function tableSelector(name: SyncedTable): (state: RootState) => unknown {
  const selectEffects = createSelector(
    [(state: RootState) => state.outbox, (state: RootState) => state.copy.version],
    (edits, version) =>
      edits.flatMap((edit) =>
        edit.problem || (edit.appliedAt ?? Infinity) <= version
          ? []
          : edit.effects.filter(({ table }) => table === name),
      ),
    { ...LATEST_ONLY, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
  return createSelector([(state: RootState) => state.copy.tables[name], selectEffects], overlay, LATEST_ONLY);
}

/** Each table as screens see it: the server's rows with this phone's waiting edits laid over them. */
export const selectTable = Object.fromEntries(SYNCED_TABLES.map((name) => [name, tableSelector(name)])) as {
  [Name in SyncedTable]: (state: RootState) => Table<Name>;
};

export const selectStudio = (state: RootState): Studio | undefined =>
  selectTable.studios(state).get(state.session.user?.studioId ?? '');

export const selectMe = (state: RootState): User | null =>
  selectTable.users(state).get(state.session.user?.id ?? '') ?? state.session.user;

/** All stations in column order, the deactivated ones too. */
export const selectStations = createSelector([selectTable.stations], (stations) =>
  [...stations.values()].sort((a, b) => a.sortOrder - b.sortOrder),
);

/** All services by name, the deactivated ones too. */
export const selectServices = createSelector([selectTable.services], (services) =>
  [...services.values()].sort((a, b) => a.name.localeCompare(b.name)),
);
