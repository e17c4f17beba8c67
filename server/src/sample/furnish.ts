import { planBooking } from '@studio/core/bookings/plan';
import type { BookingStatus } from '@studio/core/bookings/status';
import { addDays, dayOf, MINUTE, spanOf, timeAt, toIso, type Span } from '@studio/core/time';
import { randomUUID } from 'node:crypto';
import type { Scope } from '../scope';
import { cycle, inventCustomer, inventVehicle } from './people';

const STATIONS = ['Wash 1', 'Wash 2', 'Interior', 'Coating'];
const SERVICES = [
  { name: 'Hand wash', durationMin: 45, price: '80.00' },
  { name: 'Premium wash', durationMin: 90, price: '180.00' },
  { name: 'Interior clean', durationMin: 60, price: '140.00' },
  { name: 'Wash and wax', durationMin: 75, price: '160.00' },
  { name: 'Ceramic coating', durationMin: 3300, price: '3400.00' },
];
const CUSTOMERS = 300;
const VEHICLES = 380;

function statusOf({ start, end }: Span, serial: number, now: number): BookingStatus {
  if (serial % 23 === 0) return 'cancelled';
  if (start > now) return serial % 4 === 0 ? 'pending' : 'confirmed';
  if (end > now) return 'in_progress';
  if (serial % 19 === 0) return 'no_show';
  return now - end < 20 * 60 * MINUTE && serial % 3 === 0 ? 'ready' : 'released';
}

/** Fills a new studio with stations, services, invented customers, and five weeks of bookings around today. */
export async function furnishSample({ tx, studio, user }: Scope): Promise<void> {
  const { timezone } = await studio();
  await tx
    .updateTable('studios')
    .set({ openingHours: JSON.stringify(Array(7).fill({ open: '08:00', close: '18:00' })) })
    .execute();
  const stations = await tx
    .insertInto('stations')
    .values(STATIONS.map((name, sortOrder) => ({ name, sortOrder })))
    .returningAll()
    .execute();
  const services = await tx
    .insertInto('services')
    .values(SERVICES.map((service) => ({ ...service, vatRate: '23.00' })))
    .returningAll()
    .execute();
  const customers = Array.from({ length: CUSTOMERS }, (_, index) => ({
    id: randomUUID(),
    ...inventCustomer(index),
  }));
  const vehicles = Array.from({ length: VEHICLES }, (_, index) => ({
    id: randomUUID(),
    customerId: cycle(customers, index).id,
    ...inventVehicle(index),
  }));
  await tx.insertInto('customers').values(customers).execute();
  await tx.insertInto('vehicles').values(vehicles).execute();

  const now = Date.now();
  const bookings = [];
  for (const station of stations) {
    const coating = station.name === 'Coating';
    for (let offset = -25; offset <= 10; offset += coating ? 3 : 1) {
      const day = addDays(dayOf(now, timezone), offset);
      const lastStart = timeAt(day, (coating ? 9 : 16) * 60, timezone);
      for (let start = timeAt(day, 8 * 60 + station.sortOrder * 15, timezone); start <= lastStart;) {
        const serial: number = bookings.length + 1;
        const service = coating ? services.slice(-1) : [cycle(services.slice(0, -1), serial + (serial >> 2))];
        const plan = planBooking(
          { start: toIso(start), serviceIds: service.map(({ id }) => id), extensionMin: 0 },
          services,
        );
        const { id: vehicleId, customerId } = cycle(vehicles, serial * 37);
        const status = statusOf(spanOf(plan), serial, now);
        bookings.push({
          ...plan,
          services: JSON.stringify(plan.services),
          stationId: station.id,
          vehicleId,
          customerId,
          status,
          createdBy: user?.id,
        });
        start = spanOf(plan).end + cycle([15, 30, 60, 0, 90], serial) * MINUTE;
      }
    }
  }
  await tx.insertInto('bookings').values(bookings).execute();
}
