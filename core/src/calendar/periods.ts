import { addDays, addMonths, daysBetween, formatDay, weekdayOf, type Day } from '../time';

export type Period = 'day' | 'week' | 'month';

const daysFrom = (first: Day, length: number): Day[] =>
  Array.from({ length }, (_, index) => addDays(first, index));

export function firstDayOf(period: Period, day: Day): Day {
  if (period === 'day') return day;
  return period === 'week' ? addDays(day, -weekdayOf(day)) : `${day.slice(0, 8)}01`;
}

export function stepPeriod(period: Period, day: Day, steps: number): Day {
  return period === 'month' ? addMonths(day, steps) : addDays(day, steps * (period === 'week' ? 7 : 1));
}

export function daysOf(period: Period, day: Day): Day[] {
  const first = firstDayOf(period, day);
  return daysFrom(first, daysBetween(first, stepPeriod(period, first, 1)));
}

/** `Wed 6 Jan`, `4 – 10 Jan` or `January 2027`. */
export function periodTitle(period: Period, day: Day): string {
  if (period !== 'week') return formatDay(day, period === 'day' ? 'ddd D MMM' : 'MMMM YYYY');
  const first = firstDayOf(period, day);
  const last = addDays(first, 6);
  const oneMonth = first.slice(0, 7) === last.slice(0, 7);
  return `${formatDay(first, oneMonth ? 'D' : 'D MMM')} – ${formatDay(last, 'D MMM')}`;
}
