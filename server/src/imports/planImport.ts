import type { ImportResult } from '@studio/core/imports/api';
import { randomUUID } from 'node:crypto';
import { setImmediate as breathe } from 'node:timers/promises';
import type { ImportedRow, rowReader } from './readRow';
import type { SheetRow } from './readSheet';

export type Person = ImportedRow['customer'] & { id: string };
export type Car = NonNullable<ImportedRow['vehicle']> & { id: string; customerId: string };
export type Existing = { customers: Person[]; vehicles: Pick<Car, 'plate' | 'customerId'>[] };
export type ImportPlan = {
  customers: Person[];
  vehicles: Car[];
  skipped: number;
  problems: ImportResult['problems'];
};

/** One person has one name and a shared contact, or one name and no contacts at all. */
function identities({ name, phone, email }: ImportedRow['customer']): string[] {
  const contacts = [phone, email].filter(Boolean);
  return (contacts.length > 0 ? contacts : ['']).map((contact) => `${name.toLowerCase()}\n${contact}`);
}

const DETAILS = ['phone', 'email', 'notes'] as const;

/** Works out what a file adds. Nothing that exists is changed, so the same file adds nothing a second time. */
export async function planImport(
  rows: SheetRow[],
  readRow: ReturnType<typeof rowReader>,
  existing: Existing,
): Promise<ImportPlan> {
  const byIdentity = new Map(
    existing.customers.flatMap((person) => identities(person).map((key) => [key, person] as const)),
  );
  const byId = new Map(existing.customers.map((person) => [person.id, person]));
  const byReference = new Map(byId);
  const ownerOf = new Map(existing.vehicles.map(({ plate, customerId }) => [plate, customerId]));
  const added = new Set<Person>();
  const skipped = new Set<Person>();
  const vehicles: Car[] = [];
  const problems: ImportPlan['problems'] = [];

  function findPerson({ reference, customer, vehicle }: ImportedRow): Person | undefined {
    const owner = byId.get(ownerOf.get(vehicle?.plate ?? '') ?? '');
    const match =
      owner?.name === customer.name
        ? owner
        : identities(customer)
            .map((key) => byIdentity.get(key))
            .find(Boolean);
    // Rows with different ids are different people, however alike.
    return reference
      ? (byReference.get(reference) ?? (match && added.has(match) ? undefined : match))
      : match;
  }

  for (const [index, { line, cells }] of rows.entries()) {
    if (index % 250 === 0) await breathe();
    const report = (message: string): void => void problems.push({ row: line, message });
    const row = readRow(cells, report);
    if (!row) continue;

    const found = findPerson(row);
    const person = found ?? { ...row.customer, id: randomUUID() };
    (!found || added.has(found) ? added : skipped).add(person);
    for (const field of DETAILS) {
      const value = row.customer[field];
      if (added.has(person)) person[field] ??= value;
      if (value && person[field] !== value)
        report(`The ${field} value was left out: ${person.name} is in the list with a different one`);
    }
    if (added.has(person)) for (const key of identities(person)) byIdentity.set(key, person);
    byId.set(person.id, person);
    if (row.reference) byReference.set(row.reference, person);

    if (!row.vehicle) continue;
    const owner = ownerOf.get(row.vehicle.plate);
    if (!owner) {
      ownerOf.set(row.vehicle.plate, person.id);
      vehicles.push({ ...row.vehicle, id: randomUUID(), customerId: person.id });
    } else if (owner !== person.id)
      report(`Plate ${row.vehicle.plate} was left out: it belongs to another customer`);
  }
  return { customers: [...added], vehicles, skipped: skipped.size, problems };
}
