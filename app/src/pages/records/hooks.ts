import type { Booking } from '@studio/core/bookings/model';
import type { Customer } from '@studio/core/customers/model';
import { transferVehicle } from '@studio/core/vehicles/api';
import type { Vehicle } from '@studio/core/vehicles/model';
import { normalisePlate } from '@studio/core/vehicles/plates';
import { useMemo } from 'react';
import { confirm } from '../../components/confirm';
import { toast } from '../../components/toast';
import { useTable } from '../../hooks/copy';
import { useAppDispatch } from '../../hooks/store';
import { submit } from '../../redux/writes';

export type Subject =
  { customerId: string; vehicleId?: string } | { customerId?: undefined; vehicleId: string };

/** By plate, with the archived ones last. */
export function useVehiclesOf(customerId: string): Vehicle[] {
  const vehicles = useTable('vehicles');
  return useMemo(
    () =>
      [...vehicles.values()]
        .filter((vehicle) => vehicle.customerId === customerId)
        .sort((a, b) => Number(a.archived) - Number(b.archived) || a.plate.localeCompare(b.plate)),
    [vehicles, customerId],
  );
}

/** The recent and coming bookings, which the phone holds. */
export function useHeldBookings({ customerId, vehicleId }: Subject): Booking[] {
  const bookings = useTable('bookings');
  return useMemo(
    () =>
      [...bookings.values()].filter(
        (row) =>
          (!customerId || row.customerId === customerId) && (!vehicleId || row.vehicleId === vehicleId),
      ),
    [bookings, customerId, vehicleId],
  );
}

/** Finds the vehicle that has a typed plate already. */
export function usePlateLookup(exceptId?: string): (typed: string) => Vehicle | undefined {
  const vehicles = useTable('vehicles');
  return (typed) => {
    const plate = normalisePlate(typed);
    return [...vehicles.values()].find((vehicle) => vehicle.plate === plate && vehicle.id !== exceptId);
  };
}

/** Asks, then transfers. Resolves to whether it was done, and throws a refusal. */
export function useTransfer(): (vehicle: Vehicle, owner: Customer) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return async (vehicle, owner) => {
    const agreed = await confirm({
      title: `Transfer ${vehicle.plate} to ${owner.name}?`,
      text: 'The vehicle keeps its history. Past bookings stay with the former owner.',
      confirmLabel: 'Transfer',
    });
    if (!agreed) return false;
    await dispatch(submit(transferVehicle, { params: { id: vehicle.id }, body: { customerId: owner.id } }));
    toast(`${vehicle.plate} now belongs to ${owner.name}`);
    return true;
  };
}
