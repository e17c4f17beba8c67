import { workMinutes } from '../bookings/plan';
import type { Booking } from '../bookings/model';
import {
  addDays,
  addMonths,
  dayOf,
  MINUTE,
  minuteOfDay,
  overlaps,
  timeAt,
  type Day,
  type Span,
} from '../time';
import { repeatRule, type RepeatRule } from './api';
import { isWaiting, type Occupant } from './occupancy';

export type Occurrence = Span & { day: Day; /** The name of what is in the way. */ clash?: string };

type Pattern = Pick<Booking, 'stationId' | 'start' | 'services' | 'extensionMin'>;
type Calendar = { zone: string; now: number; occupants: readonly Occupant[] };

/** The last day to which a booking on `first` may be repeated. */
export const lastRepeatDay = (first: Day): Day => addMonths(first, 12);

/** The repeat rule, held to the year that follows `first`. */
export function repeatRuleFrom(first: Day): typeof repeatRule {
  return repeatRule.refine(({ until }) => until <= lastRepeatDay(first), {
    path: ['until'],
    message: 'Repeat for at most a year',
  });
}

/** The coming dates of a repeat, at the booking's time on the studio's wall, whatever summer time does. */
export function planRepeat(
  booking: Pattern,
  rule: RepeatRule,
  { zone, now, occupants }: Calendar,
): Occurrence[] {
  const first = dayOf(Date.parse(booking.start), zone);
  const minute = minuteOfDay(Date.parse(booking.start), zone);
  const length = (workMinutes(booking.services) + booking.extensionMin) * MINUTE;
  const taken: (Span & { name: string })[] = occupants.filter(
    (other) => other.stationId === booking.stationId,
  );
  const step = rule.everyWeeks * 7;

  const dates: Occurrence[] = [];
  for (let day = addDays(first, step); day <= rule.until; day = addDays(day, step)) {
    const start = timeAt(day, minute, zone);
    if (start < now) continue;
    const span = { start, end: start + length };
    const clash = taken.find((other) => overlaps(other, span))?.name;
    if (!clash && !rule.skip.includes(day)) taken.push({ ...span, name: 'the repeat before it' });
    dates.push({ ...span, day, clash });
  }
  return dates;
}

/** The bookings of a series, from `booking` on, that can still be cancelled. By start. */
export function cancellableFrom<Row extends Booking>(booking: Booking, bookings: readonly Row[]): Row[] {
  if (!booking.seriesId) return [];
  return bookings
    .filter(
      (other) => other.seriesId === booking.seriesId && other.start >= booking.start && isWaiting(other),
    )
    .sort((a, b) => a.start.localeCompare(b.start));
}
