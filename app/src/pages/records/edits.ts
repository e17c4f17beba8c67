import { changesTo } from '@studio/core/contract/edits';
import { createCustomer, updateCustomer, type customerFields } from '@studio/core/customers/api';
import { defaultChannel, NO_VISITS, type Customer } from '@studio/core/customers/model';
import { toIso } from '@studio/core/time';
import { createVehicle, updateVehicle, type vehicleFields } from '@studio/core/vehicles/api';
import type { Vehicle } from '@studio/core/vehicles/model';
import type { z } from 'zod';
import { newId } from '../../infrastructure/ids';
import type { Thunk } from '../../redux/store';
import { queueEdit } from '../../redux/writes';

type CustomerFields = z.output<typeof customerFields>;
type VehicleFields = z.output<typeof vehicleFields>;
type Saving = Thunk<Promise<void>>;

const NOTHING_TO_SAVE: Saving = () => Promise.resolve();

export function addCustomer(id: string, studioId: string, fields: CustomerFields): Saving {
  const now = toIso(Date.now());
  const create: Customer = {
    ...NO_VISITS,
    id,
    studioId,
    phone: null,
    email: null,
    notes: null,
    marketingConsent: false,
    ...fields,
    preferredChannel: fields.preferredChannel ?? defaultChannel(fields),
    consentChangedAt: fields.marketingConsent ? now : null,
    createdAt: now,
  };
  return queueEdit(
    createCustomer,
    { body: { ...fields, id } },
    { label: `Add ${fields.name}`, effects: [{ table: 'customers', id, create }] },
  );
}

export function editCustomer(customer: Customer, fields: CustomerFields): Saving {
  const { id } = customer;
  const { set, was } = changesTo(customer, fields);
  if (Object.keys(set).length === 0) return NOTHING_TO_SAVE;
  return queueEdit(
    updateCustomer,
    { params: { id }, body: { ...set, was } },
    { label: `Edit ${customer.name}`, effects: [{ table: 'customers', id, set }] },
  );
}

export function addVehicle(customerId: string, fields: VehicleFields): Saving {
  const id = newId();
  const create: Vehicle = {
    ...NO_VISITS,
    id,
    customerId,
    formerPlates: [],
    make: '',
    model: '',
    year: null,
    colour: null,
    vin: null,
    notes: null,
    archived: false,
    qrToken: '',
    ...fields,
  };
  return queueEdit(
    createVehicle,
    { body: { ...fields, id, customerId } },
    { label: `Add ${fields.plate}`, effects: [{ table: 'vehicles', id, create }] },
  );
}

export function editVehicle(vehicle: Vehicle, fields: Partial<VehicleFields>): Saving {
  const { id } = vehicle;
  const { set, was } = changesTo(vehicle, fields);
  if (Object.keys(set).length === 0) return NOTHING_TO_SAVE;
  return queueEdit(
    updateVehicle,
    { params: { id }, body: { ...set, was } },
    { label: `Edit ${vehicle.plate}`, effects: [{ table: 'vehicles', id, set }] },
  );
}
