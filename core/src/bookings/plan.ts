import { badInput } from '../contract/problem';
import { LIMITS } from '../limits';
import { sumMoney, type Money } from '../money';
import type { Service } from '../services/model';
import { MINUTE, toIso } from '../time';
import type { Booking, BookingService } from './model';

export type PlanInput = {
  start: string;
  serviceIds: readonly string[];
  extensionMin: number;
  /** Price overrides by service id. */
  prices?: Readonly<Record<string, Money>>;
};
export type Plan = Pick<Booking, 'start' | 'end' | 'services' | 'extensionMin' | 'total'>;

export function workMinutes(services: readonly BookingService[]): number {
  return services.reduce((sum, line) => sum + line.durationAtBooking, 0);
}

function lineFor(service: Service | undefined): BookingService {
  if (!service?.active) throw badInput({ serviceIds: 'One of the services is no longer offered' });
  return {
    serviceId: service.id,
    name: service.name,
    priceAtBooking: service.price,
    vatRate: service.vatRate,
    durationAtBooking: service.durationMin,
  };
}

/** A booking's lines, end and total. Lines that are already `booked` keep the terms that they were booked on. */
export function planBooking(
  input: PlanInput,
  catalogue: readonly Service[],
  booked: readonly BookingService[] = [],
): Plan {
  const services = input.serviceIds.map((serviceId) => {
    const line =
      booked.find((kept) => kept.serviceId === serviceId) ??
      lineFor(catalogue.find(({ id }) => id === serviceId));
    return { ...line, priceAtBooking: input.prices?.[serviceId] ?? line.priceAtBooking };
  });
  const minutes = workMinutes(services) + input.extensionMin;
  if (minutes > LIMITS.bookingMin) throw badInput({ serviceIds: 'A booking can be at most 14 days long' });
  return {
    start: input.start,
    end: toIso(Date.parse(input.start) + minutes * MINUTE),
    services,
    extensionMin: input.extensionMin,
    total: sumMoney(services.map((line) => line.priceAtBooking)),
  };
}

/** The plan of an edited booking. While its timing stands it keeps its end, so that a freed station stays free. */
export function replanBooking(booking: Plan, input: PlanInput, catalogue: readonly Service[]): Plan {
  const plan = planBooking(input, catalogue, booking.services);
  const sameTiming =
    plan.start === booking.start &&
    workMinutes(plan.services) + plan.extensionMin === workMinutes(booking.services) + booking.extensionMin;
  return sameTiming ? { ...plan, end: booking.end } : plan;
}
