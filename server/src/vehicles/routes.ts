import { refuseClashes } from '@studio/core/contract/edits';
import { ruleRefuses } from '@studio/core/contract/problem';
import { createVehicle, getVehicle, updateVehicle } from '@studio/core/vehicles/api';
import type { Vehicle } from '@studio/core/vehicles/model';
import { findRow, requireRow, updateRow } from '../database/rows';
import type { Tx } from '../database/tables';
import type { Api } from '../http/api';
import { publicBase } from '../http/links';
import type { Scope } from '../scope';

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
  const message = 'A vehicle with this plate exists already';
  if (holder) throw ruleRefuses('duplicate_plate', message, { ...holder, fields: { plate: message } });
}

export function addVehicleRoutes(api: Api): void {
  api.route(createVehicle, async (scope, { body }) => {
    const { tx } = scope;
    const earlier = await findRow(tx, 'vehicles', body.id);
    if (earlier) return withCard(scope, earlier);
    await requireRow(tx, 'customers', body.customerId);
    await requireFreePlate(tx, body.plate);
    return withCard(
      scope,
      await tx.insertInto('vehicles').values(body).returningAll().executeTakeFirstOrThrow(),
    );
  });

  api.route(getVehicle, async (scope, { params }) =>
    withCard(scope, await requireRow(scope.tx, 'vehicles', params.id)),
  );

  api.route(updateVehicle, async (scope, { params, body: { was, ...changes } }) => {
    const vehicle = await requireRow(scope.tx, 'vehicles', params.id);
    refuseClashes(vehicle, changes, was);
    const { plate = vehicle.plate } = changes;
    if (plate !== vehicle.plate) await requireFreePlate(scope.tx, plate);
    const formerPlates = [...vehicle.formerPlates, vehicle.plate].filter((former) => former !== plate);
    return withCard(scope, await updateRow(scope.tx, 'vehicles', vehicle.id, { ...changes, formerPlates }));
  });
}
