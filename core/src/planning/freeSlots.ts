import { nextFreeSlot } from '../bookings/slots';
import type { Hours } from '../studios/hours';
import { MINUTE, type Span } from '../time';
import type { Occupant } from './occupancy';

export type FreeSlot = Span & { stationId: string };
export type SlotSearch = { from: number; minutes: number; stationIds: readonly string[]; count: number };

const QUARTER = 15 * MINUTE;

export const nextQuarterHour = (time: number): number => Math.ceil(time / QUARTER) * QUARTER;

/** The first free slots across stations, soonest first. Those on one station do not overlap each other. */
export function firstFreeSlots(
  { from, minutes, stationIds, count }: SlotSearch,
  occupants: readonly Occupant[],
  hours: Hours,
): FreeSlot[] {
  return stationIds
    .flatMap((stationId) => {
      const busy = occupants.filter((other) => other.stationId === stationId && other.end > from);
      const slots: FreeSlot[] = [];
      while (slots.length < count) {
        const start = slots.at(-1)?.end ?? from;
        const slot = nextFreeSlot({ start, end: start + minutes * MINUTE }, busy, hours);
        if (!slot) break;
        slots.push({ ...slot, stationId });
      }
      return slots;
    })
    .sort((a, b) => a.start - b.start)
    .slice(0, count);
}
