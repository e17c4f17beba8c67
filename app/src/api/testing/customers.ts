import { refuseClashes } from '@studio/core/contract/edits';
import { ruleRefuses } from '@studio/core/contract/problem';
import { createCustomer, getCustomer, updateCustomer } from '@studio/core/customers/api';
import { defaultChannel, NO_VISITS } from '@studio/core/customers/model';
import { requirePhone } from '@studio/core/customers/phones';
import { toIso } from '@studio/core/time';
import { createVehicle, getVehicle, updateVehicle } from '@studio/core/vehicles/api';
import type { Vehicle } from '@studio/core/vehicles/model';
import { relabelBookings } from './bookings';
import { newId, type Records } from './records';
import { route, type Route } from './route';

const withCard = (vehicle: Vehicle) => ({ ...vehicle, qrUrl: null });

function requireFreePlate(records: Records, plate: string): void {
  const holder = records.all('vehicles').find((vehicle) => vehicle.plate === plate);
  if (!holder) return;
  const message = 'A vehicle with this plate exists already';
  throw ruleRefuses('duplicate_plate', message, {
    vehicleId: holder.id,
    customerId: holder.customerId,
    fields: { plate: message },
  });
}

export const customerRoutes: Route[] = [
  route(
    createCustomer,
    ({ records }, { body }) =>
      records.find('customers', body.id) ??
      records.put('customers', {
        id: newId(),
        studioId: records.studio.id,
        email: null,
        notes: null,
        marketingConsent: false,
        preferredChannel: defaultChannel(body),
        consentChangedAt: body.marketingConsent ? toIso(Date.now()) : null,
        createdAt: toIso(Date.now()),
        ...NO_VISITS,
        ...body,
        phone: requirePhone(body.phone, records.studio.country) ?? null,
      }),
  ),

  route(getCustomer, ({ records }, { params }) => records.require('customers', params.id)),

  route(updateCustomer, ({ records }, { params, body: { was, ...changes } }) => {
    const customer = records.require('customers', params.id);
    if (changes.phone) changes.phone = requirePhone(changes.phone, records.studio.country);
    refuseClashes(customer, changes, was);
    const consentChanged = changes.marketingConsent === !customer.marketingConsent;
    const consentChangedAt = consentChanged ? toIso(Date.now()) : customer.consentChangedAt;
    const saved = records.put('customers', { ...customer, ...changes, consentChangedAt });
    relabelBookings(records, saved.id);
    return saved;
  }),

  route(createVehicle, ({ records }, { body }) => {
    const earlier = records.find('vehicles', body.id);
    if (earlier) return withCard(earlier);
    records.require('customers', body.customerId);
    requireFreePlate(records, body.plate);
    const blank = { make: '', model: '', year: null, colour: null, vin: null, notes: null, archived: false };
    const qrToken = newId().slice(-22);
    return withCard(
      records.put('vehicles', { id: newId(), formerPlates: [], qrToken, ...blank, ...NO_VISITS, ...body }),
    );
  }),

  route(getVehicle, ({ records }, { params }) => withCard(records.require('vehicles', params.id))),

  route(updateVehicle, ({ records }, { params, body: { was, ...changes } }) => {
    const vehicle = records.require('vehicles', params.id);
    refuseClashes(vehicle, changes, was);
    const { plate = vehicle.plate } = changes;
    if (plate !== vehicle.plate) requireFreePlate(records, plate);
    const formerPlates = [...vehicle.formerPlates, vehicle.plate].filter((former) => former !== plate);
    const saved = records.put('vehicles', { ...vehicle, ...changes, formerPlates });
    relabelBookings(records, saved.customerId);
    return withCard(saved);
  }),
];
