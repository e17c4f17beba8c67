import type { Studio } from '@studio/core/studios/model';
import type { RowOf, SyncedTable } from '@studio/core/sync/api';
import type { User } from '@studio/core/users/model';
import { useState } from 'react';
import { selectMe, selectStudio, selectTable } from '../redux/copy/selectors';
import type { Table } from '../redux/copy/slice';
import { useAppSelector } from './store';

export const useTable = <Name extends SyncedTable>(name: Name): Table<Name> =>
  useAppSelector(selectTable[name]);

export function useRow<Name extends SyncedTable>(
  name: Name,
  id: string | null | undefined,
): RowOf<Name> | undefined {
  return useAppSelector((state) => (id ? selectTable[name](state).get(id) : undefined));
}

/** Signed-in screens mount only once the value exists. The first one covers the render in which they leave. */
function usePresent<Value>(value: Value | null | undefined): Value {
  const [first] = useState(value);
  return (value ?? first) as Value;
}

export const useStudio = (): Studio => usePresent(useAppSelector(selectStudio));

export const useMe = (): User => usePresent(useAppSelector(selectMe));

export const useOnline = (): boolean => useAppSelector((state) => state.session.online);

/** False while customers and vehicles are still being loaded. The calendar is usable before that. */
export const useCustomersLoaded = (): boolean => useAppSelector((state) => state.copy.version > 0);

/** Whether an edit to the row has yet to reach the server. */
export function useIsPending(id: string | undefined): boolean {
  return useAppSelector((state) =>
    state.outbox.some(
      (edit) =>
        edit.appliedAt === undefined && !edit.problem && edit.effects.some((effect) => effect.id === id),
    ),
  );
}
