import type { BookedCar } from '@studio/core/bookings/draft';
import type { Booking } from '@studio/core/bookings/model';
import { planBooking, replanBooking, type Plan } from '@studio/core/bookings/plan';
import { money, whole } from '@studio/core/contract/fields';
import { Refusal } from '@studio/core/contract/problem';
import { LIMITS } from '@studio/core/limits';
import type { Service } from '@studio/core/services/model';

export type BookingValues = {
  car: BookedCar | null;
  stationId: string;
  serviceIds: string[];
  start: string;
  extensionMin: string;
  /** Overrides as typed, by service id. */
  prices: Record<string, string>;
  notes: string;
};

const extension = whole(0, LIMITS.extensionMin).catch(0);

export function valuesOf(booking: Booking): BookingValues {
  return {
    car: { customerId: booking.customerId, vehicleId: booking.vehicleId },
    stationId: booking.stationId,
    serviceIds: booking.services.map((line) => line.serviceId),
    start: booking.start,
    extensionMin: String(booking.extensionMin),
    prices: {},
    notes: booking.notes ?? '',
  };
}

/** The end and price so far, leaving out what is half typed. Undefined while the services make no booking. */
export function previewPlan(
  values: BookingValues,
  catalogue: readonly Service[],
  booking: Booking | undefined,
): Plan | undefined {
  if (values.serviceIds.length === 0) return undefined;
  const prices = Object.entries(values.prices).flatMap(([serviceId, typed]) => {
    const price = money.safeParse(typed).data;
    return price ? [[serviceId, price] as const] : [];
  });
  const input = {
    ...values,
    extensionMin: extension.parse(values.extensionMin),
    prices: Object.fromEntries(prices),
  };
  try {
    return booking ? replanBooking(booking, input, catalogue) : planBooking(input, catalogue);
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}
