import type { Customer } from '../customers/model';
import type { Vehicle } from '../vehicles/model';
import { asCode, foldCode, foldText } from './fold';

export type FoldedVehicle = { vehicle: Vehicle; plate: string; formerPlates: string[]; vin: string };

/** A customer and their vehicles, folded once so that a keystroke only compares strings. */
export type Entry = {
  customer: Customer;
  cars: FoldedVehicle[];
  /** With a space at each end, so that word edges can be searched for. */
  name: string;
  nameWords: string[];
  phone: string;
  email: string;
  /** Every field as a code. One look at it rules out most customers. */
  everything: string;
  /** Unique, and in A–Z order. */
  sortKey: string;
};

/** A studio's customers, A–Z. */
export type Directory = readonly Entry[];

const SORTED_LETTERS = 60;
const knownEntries = new WeakMap<Customer, Entry>();

const foldVehicle = (vehicle: Vehicle): FoldedVehicle => ({
  vehicle,
  plate: foldCode(vehicle.plate),
  formerPlates: vehicle.formerPlates.map(foldCode),
  vin: vehicle.vin ? foldCode(vehicle.vin) : '',
});

function entryFor(customer: Customer, vehicles: Vehicle[]): Entry {
  const known = knownEntries.get(customer);
  if (known?.cars.length === vehicles.length && known.cars.every((car, at) => car.vehicle === vehicles[at]))
    return known;

  const name = foldText(customer.name);
  const phone = customer.phone?.slice(1) ?? '';
  const email = foldText(customer.email ?? '');
  const cars = vehicles.map(foldVehicle);
  const codes = cars.map((car) => [car.plate, car.vin, ...car.formerPlates].join(' '));
  const entry = {
    customer,
    cars,
    name: ` ${name} `,
    nameWords: name.split(' '),
    phone,
    email,
    everything: [asCode(name), phone, asCode(email), ...codes].join(' '),
    sortKey: `${name.slice(0, SORTED_LETTERS)}\t${customer.id}`,
  };
  knownEntries.set(customer, entry);
  return entry;
}

/** Rows that were folded for an earlier directory are not folded again. */
export function buildDirectory(customers: Iterable<Customer>, vehicles: Iterable<Vehicle>): Directory {
  const byOwner = new Map<string, Vehicle[]>();
  for (const vehicle of vehicles) {
    const owned = byOwner.get(vehicle.customerId);
    if (owned) owned.push(vehicle);
    else byOwner.set(vehicle.customerId, [vehicle]);
  }
  return Array.from(customers, (customer) => entryFor(customer, byOwner.get(customer.id) ?? [])).sort(
    (a, b) => (a.sortKey < b.sortKey ? -1 : 1),
  );
}

export const activeVehicles = (entry: Entry): Vehicle[] =>
  entry.cars.map((car) => car.vehicle).filter((vehicle) => !vehicle.archived);
