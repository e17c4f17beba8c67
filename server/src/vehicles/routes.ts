import { OPEN_STATUSES } from '@studio/core/bookings/status';
import { refuseClashes } from '@studio/core/contract/edits';
import { ruleRefuses } from '@studio/core/contract/problem';
import {
  createVehicle,
  getVehicle,
  PLATE_TAKEN,
  transferVehicle,
  updateVehicle,
} from '@studio/core/vehicles/api';
import type { Vehicle } from '@studio/core/vehicles/model';
import { sql } from 'kysely';
import { keptCustomerId } from '../customers/merges';
import { findRow, requireRow, updateRow } from '../database/rows';
import type { Tx } from '../database/tables';
import type { Api } from '../http/api';
import { publicBase } from '../http/links';
import type { Scope } from '../scope';

/** A ready booking is finished work, which belongs to the former owner like any past one. */
const UNFINISHED = OPEN_STATUSES.filter((status) => status !== 'ready');

async function withCard(scope: Scope, vehicle: Vehicle): Promise<Vehicle & { qrUrl: string | null }> {
  const base = await publicBase(scope);
  return { ...vehicle, qrUrl: base && `${base}/v/${vehicle.qrToken}` };
}

async function requireFreePlate(tx: Tx, plate: string): Promise<void> {
  const holder = await tx
    .selectFrom('vehicles')
    .select(['id as vehicleId', 'customerId'])
    .where('plate', '=', plate)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (holder)
    throw ruleRefuses('duplicate_plate', PLATE_TAKEN, { ...holder, fields: { plate: PLATE_TAKEN } });
}

async function requireSettled(tx: Tx, vehicle: Vehicle): Promise<void> {
  const open = await tx
    .selectFrom('bookings')
    .select('id')
    .where('vehicleId', '=', vehicle.id)
    .where('status', 'in', UNFINISHED)
    .where('deletedAt', 'is', null)
    .execute();
  if (open.length === 0) return;
  throw ruleRefuses('open_bookings', `Finish or cancel the open bookings of ${vehicle.plate} first`, {
    bookingIds: open.map(({ id }) => id),
  });
}

export function addVehicleRoutes(api: Api): void {
  api.route(createVehicle, async (scope, { body }) => {
    const { tx } = scope;
    const earlier = await findRow(tx, 'vehicles', body.id);
    if (earlier) return withCard(scope, earlier);
    const owner = await requireRow(tx, 'customers', await keptCustomerId(tx, body.customerId));
    await requireFreePlate(tx, body.plate);
    return withCard(
      scope,
      await tx
        .insertInto('vehicles')
        .values({ ...body, customerId: owner.id })
        .returningAll()
        .executeTakeFirstOrThrow(),
    );
  });

  api.route(getVehicle, async (scope, { params }) =>
    withCard(scope, await requireRow(scope.tx, 'vehicles', params.id)),
  );

  api.route(transferVehicle, async (scope, { params, body }) => {
    const { tx } = scope;
    const vehicle = await requireRow(tx, 'vehicles', params.id);
    const owner = await requireRow(tx, 'customers', await keptCustomerId(tx, body.customerId));
    if (owner.id === vehicle.customerId) return withCard(scope, vehicle);
    await requireSettled(tx, vehicle);
    const transferred = await tx
      .updateTable('vehicles')
      .set({ customerId: owner.id, archived: false, qrToken: sql`new_token()` })
      .where('id', '=', vehicle.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return withCard(scope, transferred);
  });

  api.route(updateVehicle, async (scope, { params, body: { was, ...changes } }) => {
    const vehicle = await requireRow(scope.tx, 'vehicles', params.id);
    refuseClashes(vehicle, changes, was);
    const { plate = vehicle.plate } = changes;
    if (plate !== vehicle.plate) await requireFreePlate(scope.tx, plate);
    const formerPlates = [...vehicle.formerPlates, vehicle.plate].filter((former) => former !== plate);
    return withCard(scope, await updateRow(scope.tx, 'vehicles', vehicle.id, { ...changes, formerPlates }));
  });
}
