import type { Booking } from '../bookings/model';
import { LIMITS } from '../limits';
import { dayOf, MINUTE, minuteOfDay, spanOf, timeAt, toIso } from '../time';

export const SNAP_MINUTES = 15;

export type Placement = Pick<Booking, 'stationId' | 'start' | 'end' | 'extensionMin'>;

const snap = (minutes: number): number => Math.round(minutes / SNAP_MINUTES) * SNAP_MINUTES;

export function placementOf({ stationId, start, end, extensionMin }: Placement): Placement {
  return { stationId, start, end, extensionMin };
}

/** Shifts the start along the wall clock, to a quarter hour. A small shift keeps the time as it was. */
export function movedBy(from: Placement, minutes: number, stationId: string, zone: string): Placement {
  const { start, end } = spanOf(from);
  const moved =
    snap(minutes) === 0 ? start : timeAt(dayOf(start, zone), snap(minuteOfDay(start, zone) + minutes), zone);
  return { ...placementOf(from), stationId, start: toIso(moved), end: toIso(moved + end - start) };
}

/** Shifts the end, as far as the extension's limits allow. */
export function extendedBy(from: Placement, minutes: number): Placement {
  const extensionMin = Math.min(LIMITS.extensionMin, Math.max(0, from.extensionMin + snap(minutes)));
  const end = toIso(Date.parse(from.end) + (extensionMin - from.extensionMin) * MINUTE);
  return { ...placementOf(from), extensionMin, end };
}

export const samePlacement = (a: Placement, b: Placement): boolean =>
  a.stationId === b.stationId && a.start === b.start && a.end === b.end;
