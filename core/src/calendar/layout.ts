import type { Booking } from '../bookings/model';
import { holdsStation } from '../bookings/status';
import type { Station } from '../stations/model';
import { openMinutes, type Hours } from '../studios/hours';
import {
  dayOf,
  daysBetween,
  formatClock,
  formatTime,
  MINUTE,
  minuteOfDay,
  overlaps,
  spanOf,
  spanOfDays,
  type Day,
  type Span,
} from '../time';

export const DAY_MINUTES = 1440;
const SHORTEST_DRAWN = 10;
const LATE_AFTER = 5 * MINUTE;
/** What is shown, and counted as a full day, for a studio that has set no opening hours. */
const USUAL_HOURS: Span = { start: 8 * 60, end: 18 * 60 };

export type StationTime = { id: string; stationId: string; start: string; end: string };
/** The part of a row that falls on one day, in minutes on the studio's wall clock. */
export type Piece<Row> = Span & { row: Row; dayNumber: number; dayCount: number };

export function piecesOn<Row extends StationTime>(
  day: Day,
  rows: readonly Row[],
  zone: string,
): Piece<Row>[] {
  const whole = spanOfDays(day, 1, zone);
  return rows.flatMap((row) => {
    const span = spanOf(row);
    if (!overlaps(span, whole)) return [];
    const firstDay = dayOf(span.start, zone);
    const start = span.start <= whole.start ? 0 : minuteOfDay(span.start, zone);
    const end = span.end >= whole.end ? DAY_MINUTES : minuteOfDay(span.end, zone);
    return {
      row,
      start,
      end: Math.max(end, start + SHORTEST_DRAWN),
      dayNumber: daysBetween(firstDay, day) + 1,
      dayCount: daysBetween(firstDay, dayOf(span.end - 1, zone)) + 1,
    };
  });
}

/** `10:00–11:30`, or `Mon 09:00–Wed 09:00` over several days. */
export function formatSpan({ start, end }: Span, zone: string): string {
  return dayOf(start, zone) === dayOf(end - 1, zone)
    ? `${formatClock(start, zone)}–${formatClock(end, zone)}`
    : `${formatTime(start, zone, 'ddd HH:mm')}–${formatTime(end, zone, 'ddd HH:mm')}`;
}

export function partLabel({ dayNumber, dayCount }: Piece<unknown>): string | null {
  return dayCount > 1 ? `day ${dayNumber} of ${dayCount}` : null;
}

/** Active stations, and deactivated ones that have bookings to show. */
export function stationsInUse(stations: readonly Station[], bookings: readonly Booking[]): Station[] {
  const used = new Set(bookings.map((booking) => booking.stationId));
  return stations.filter((station) => station.active || used.has(station.id));
}

export type Flag = 'Late' | 'Overrunning';

/** Whether a car that is due has not been started, or one in progress should have been finished. */
export function flagOf(booking: Pick<Booking, 'start' | 'end' | 'status'>, now: number): Flag | null {
  const { start, end } = spanOf(booking);
  if (booking.status === 'in_progress') return now > end ? 'Overrunning' : null;
  const awaited = booking.status === 'pending' || booking.status === 'confirmed';
  return awaited && now > start + LATE_AFTER ? 'Late' : null;
}

export function workingMinutes(day: Day, hours: Hours): Span | null {
  const open = openMinutes(day, hours);
  return open && !hours.openingHours ? USUAL_HOURS : open;
}

export function closedMinutes(day: Day, hours: Hours): Span[] {
  const open = openMinutes(day, hours) ?? { start: DAY_MINUTES, end: DAY_MINUTES };
  return [
    { start: 0, end: open.start },
    { start: open.end, end: DAY_MINUTES },
  ].filter(({ start, end }) => start < end);
}

/** Whole hours that cover the days' working time and every start and end of a booking on them. */
export function hoursToShow(days: readonly Day[], bookings: readonly Booking[], hours: Hours): Span {
  const edges = days.flatMap((day) => {
    const working = workingMinutes(day, hours);
    return [
      ...(working ? [working.start, working.end] : []),
      ...piecesOn(day, bookings, hours.timezone).flatMap(({ start, end, dayNumber, dayCount }) => [
        ...(dayNumber === 1 ? [start, start + 1] : []),
        ...(dayNumber === dayCount ? [end - 1, end] : []),
      ]),
    ];
  });
  if (edges.length === 0) return USUAL_HOURS;
  return { start: Math.floor(Math.min(...edges) / 60) * 60, end: Math.ceil(Math.max(...edges) / 60) * 60 };
}

/** The percentage of the stations' working time on these days that is booked. */
export function percentBooked(
  days: readonly Day[],
  bookings: readonly Booking[],
  stationCount: number,
  hours: Hours,
): number {
  const holding = bookings.filter(({ status }) => holdsStation(status));
  let capacity = 0;
  let booked = 0;
  for (const day of days) {
    const working = workingMinutes(day, hours);
    if (!working) continue;
    capacity += (working.end - working.start) * stationCount;
    for (const { start, end } of piecesOn(day, holding, hours.timezone))
      booked += Math.max(0, Math.min(end, working.end) - Math.max(start, working.start));
  }
  return capacity === 0 ? 0 : Math.min(100, Math.round((100 * booked) / capacity));
}
