import { clockToMinute, dayOf, MINUTE, timeAt, weekdayOf, type Day, type Span } from '../time';
import type { Studio } from './model';

export type Hours = Pick<Studio, 'timezone' | 'openingHours' | 'closedDays'>;

/** Minutes of the day during which the studio is open: all of them if it has set no hours, null if closed. */
export function openMinutes(day: Day, hours: Hours): Span | null {
  if (hours.closedDays.includes(day)) return null;
  if (!hours.openingHours) return { start: 0, end: 1440 };
  const today = hours.openingHours[weekdayOf(day)];
  return today ? { start: clockToMinute(today.open), end: clockToMinute(today.close) } : null;
}

export function openSpan(day: Day, hours: Hours): Span | null {
  const open = openMinutes(day, hours);
  return (
    open && { start: timeAt(day, open.start, hours.timezone), end: timeAt(day, open.end, hours.timezone) }
  );
}

/** A job has to end by closing time, unless it is longer than every working day. */
function mustEndByClosing(job: Span, hours: Hours): boolean {
  const minutes = (job.end - job.start) / MINUTE;
  return (
    hours.openingHours?.some((day) => day && clockToMinute(day.close) - clockToMinute(day.open) >= minutes) ??
    false
  );
}

export function fitsOpeningHours(job: Span, hours: Hours): boolean {
  const open = openSpan(dayOf(job.start, hours.timezone), hours);
  if (!open || job.start < open.start || job.start >= open.end) return false;
  return job.end <= open.end || !mustEndByClosing(job, hours);
}
