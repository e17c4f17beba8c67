import type { Customer } from '@studio/core/customers/model';
import { buildDirectory, type Directory } from '@studio/core/search/directory';
import type { Vehicle } from '@studio/core/vehicles/model';
import type { Tx } from '../database/tables';
import type { Scope } from '../scope';

const STUDIOS_KEPT = 8;

type Snapshot = {
  version: number;
  customers: ReadonlyMap<string, Customer>;
  vehicles: ReadonlyMap<string, Vehicle>;
  directory: Directory;
};
const NOTHING: Snapshot = { version: -1, customers: new Map(), vehicles: new Map(), directory: [] };

function withChanges<Row extends { id: string }>(
  rows: ReadonlyMap<string, Row>,
  changed: Row[],
  removed: { id: string }[],
): ReadonlyMap<string, Row> {
  if (changed.length + removed.length === 0) return rows;
  const result = new Map(rows);
  for (const { id } of removed) result.delete(id);
  for (const row of changed) result.set(row.id, row);
  return result;
}

async function catchUp(tx: Tx, from: Snapshot, version: number): Promise<Snapshot> {
  const changed = (table: 'customers' | 'vehicles') =>
    tx
      .selectFrom(table)
      .selectAll()
      .where('version', '>', from.version)
      .where('deletedAt', 'is', null)
      .execute();
  const removed = (table: 'customers' | 'vehicles') =>
    tx
      .selectFrom('tombstones')
      .select('id')
      .where('table', '=', table)
      .where('version', '>', from.version)
      .execute();

  const customers = withChanges<Customer>(
    from.customers,
    await changed('customers'),
    await removed('customers'),
  );
  const vehicles = withChanges<Vehicle>(from.vehicles, await changed('vehicles'), await removed('vehicles'));
  const same = customers === from.customers && vehicles === from.vehicles;
  const directory = same ? from.directory : buildDirectory(customers.values(), vehicles.values());
  return { version, customers, vehicles, directory };
}

/**
 * Keeps the directories of the studios that searched last, so that the server ranks with the same code as a phone.
 * Each read first takes in what changed since the last one, so it is never stale, whichever process made the change.
 */
export function createDirectories(): (scope: Scope) => Promise<Directory> {
  // Promises, so that requests which arrive together share one catch-up.
  const snapshots = new Map<string, Promise<Snapshot>>();
  return async ({ tx, studioId }) => {
    const { version } = await tx.selectFrom('changeCounters').select('version').executeTakeFirstOrThrow();
    const earlier = snapshots.get(studioId)?.catch(() => NOTHING) ?? Promise.resolve(NOTHING);
    const snapshot = earlier.then((kept) => (kept.version >= version ? kept : catchUp(tx, kept, version)));

    snapshots.delete(studioId);
    snapshots.set(studioId, snapshot);
    const [leastRecent] = snapshots.keys();
    if (leastRecent && snapshots.size > STUDIOS_KEPT) snapshots.delete(leastRecent);
    return (await snapshot).directory;
  };
}
