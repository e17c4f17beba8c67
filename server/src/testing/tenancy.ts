import { sql } from 'kysely';
import type { TestServer } from './server';

export type Rows = Record<string, Record<string, unknown>[]>;

/** Every table with a `studio_id`, from the catalog. */
export async function studioTables({ services }: TestServer): Promise<string[]> {
  const { rows } = await services.db.pool.query(`
    select relname from pg_class c join pg_attribute on attrelid = c.oid and attname = 'studio_id'
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'p') order by 1`);
  return rows.map(({ relname }) => relname);
}

/** All that a studio has stored, by table, as the database's owner sees it. */
export async function rowsOf(server: TestServer, studioId: string): Promise<Rows> {
  const columns = (await studioTables(server)).map(
    (table) =>
      `(select coalesce(json_agg(t order by t::text), '[]') from "${table}" t where studio_id = $1) "${table}"`,
  );
  return (await server.services.db.pool.query(`select ${columns.join()}`, [studioId])).rows[0];
}

/** A studio with rows in its tables, whose names and notes all hold `mark`. */
export async function busyStudio(server: TestServer, mark: string) {
  const studio = await server.emptyStudio();
  const { admin } = studio;
  await admin.patch('/studio', { name: mark });
  const { user } = await studio.addEmployee({ name: mark });
  const station = await admin.post('/stations', { name: mark });
  const service = await admin.post('/services', { name: mark, durationMin: 60, price: '90', vatRate: '23' });
  const { customer, vehicle } = await studio.addCar({ name: mark }, { plate: mark });
  const booking = await admin.post('/bookings', {
    customerId: customer.id,
    vehicleId: vehicle.id,
    stationId: station.id,
    serviceIds: [service.id],
    start: '2027-03-10T09:00:00Z',
  });
  await admin.send('PATCH', `/bookings/${booking.id}`, { notes: mark }, { 'idempotency-key': mark });
  const block = await server.services.db.write({ studioId: studio.id }, async ({ tx }) => {
    const held = {
      stationId: station.id,
      start: '2027-03-10T12:00:00Z',
      end: '2027-03-10T13:00:00Z',
      label: mark,
    };
    const addBlock = () => tx.insertInto('blocks').values(held).returning('id').executeTakeFirstOrThrow();
    await addBlock();
    await sql`delete from blocks`.execute(tx);
    return addBlock();
  });
  const upload = new FormData();
  upload.set('file', new Blob([`Name,Phone\n${mark} Imported,+48600100200\n`]), 'customers.csv');
  const imported = await admin.post('/customers/import', upload);
  const rows = { import: imported, studio, user, station, service, customer, vehicle, booking, block };
  const ids = Object.fromEntries(Object.entries(rows).map(([kind, { id }]) => [kind, id as string]));
  return { ...studio, ids };
}
