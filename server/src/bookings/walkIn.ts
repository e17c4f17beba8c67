import type { Booking } from '@studio/core/bookings/model';
import { WALK_IN } from '@studio/core/customers/model';
import type { Tx } from '../database/tables';

/** The car with this plate. An unknown one is added, with a customer whose details can be filled in later. */
export async function carWithPlate(
  tx: Tx,
  plate: string,
): Promise<Pick<Booking, 'customerId' | 'vehicleId'>> {
  const known = await tx
    .selectFrom('vehicles')
    .select(['id as vehicleId', 'customerId'])
    .where('plate', '=', plate)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (known) return known;
  const customer = await tx
    .insertInto('customers')
    .values({ name: WALK_IN, preferredChannel: 'sms' })
    .returning('id')
    .executeTakeFirstOrThrow();
  return tx
    .insertInto('vehicles')
    .values({ customerId: customer.id, plate })
    .returning(['id as vehicleId', 'customerId'])
    .executeTakeFirstOrThrow();
}
