import { defaultChannel } from '@studio/core/customers/model';
import { toIso } from '@studio/core/time';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { setImmediate as breathe } from 'node:timers/promises';
import type { Tx } from '../database/tables';
import type { Existing, ImportPlan } from './planImport';

const BATCH = 250;

export async function readExisting(tx: Tx): Promise<Existing> {
  return {
    customers: await tx
      .selectFrom('customers')
      .select(['id', 'name', 'phone', 'email', 'notes'])
      .where('deletedAt', 'is', null)
      .execute(),
    vehicles: await tx
      .selectFrom('vehicles')
      .select(['plate', 'customerId'])
      .where('deletedAt', 'is', null)
      .execute(),
  };
}

/** Commits in small batches, so that colleagues keep working. An import that is cut off finishes when it is sent again. */
export async function storeImport(
  plan: ImportPlan,
  write: (work: (scope: { tx: Tx }) => Promise<void>) => Promise<void>,
): Promise<string> {
  const importId = randomUUID();
  async function inBatches<Row extends { id: string }>(
    rows: Row[],
    insert: (tx: Tx, batch: Row[]) => Promise<unknown>,
  ): Promise<void> {
    for (let from = 0; from < rows.length; from += BATCH) {
      const batch = rows.slice(from, from + BATCH);
      await write(async ({ tx }) => {
        await insert(tx, batch);
        await sql`insert into imported_records (import_id, record_id) select ${importId}::uuid, unnest(${batch.map(({ id }) => id)}::uuid[])`.execute(
          tx,
        );
      });
      await breathe();
    }
  }
  const now = toIso(Date.now());
  const customers = plan.customers.map((person) => ({
    ...person,
    preferredChannel: person.preferredChannel ?? defaultChannel(person),
    consentChangedAt: person.marketingConsent ? now : null,
  }));
  await inBatches(customers, (tx, batch) => tx.insertInto('customers').values(batch).execute());
  await inBatches(plan.vehicles, (tx, batch) => tx.insertInto('vehicles').values(batch).execute());
  return importId;
}

/** Removes an import's records, except those that were edited, booked or given a vehicle since. */
export async function removeUnused(
  tx: Tx,
  importId: string,
): Promise<{ customers: number; vehicles: number }> {
  const untouched = sql`(id, version) in (select record_id, version from imported_records where import_id = ${importId})`;
  const vehicles =
    await sql`delete from vehicles where ${untouched} and id not in (select vehicle_id from bookings)`.execute(
      tx,
    );
  const customers = await sql`delete from customers where ${untouched}
    and id not in (select customer_id from bookings union select customer_id from vehicles)`.execute(tx);
  await tx.deleteFrom('importedRecords').where('importId', '=', importId).execute();
  return { customers: Number(customers.numAffectedRows), vehicles: Number(vehicles.numAffectedRows) };
}
