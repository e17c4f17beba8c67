import moment from 'moment-timezone';

/** A calendar date in the studio's time zone, as `YYYY-MM-DD`. */
export type Day = string;
/** Epoch milliseconds. The start belongs to the span and the end does not. */
export type Span = { start: number; end: number };

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (time: number): string => new Date(time).toISOString();

export function spanOf(row: { start: string; end: string }): Span {
  return { start: Date.parse(row.start), end: Date.parse(row.end) };
}

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && a.end > b.start;

export const isTimeZone = (name: string): boolean => moment.tz.zone(name) !== null;

/** The instant whose UTC reading equals the zone's wall clock at `time`. */
function wallClock(time: number, zone: string): number {
  return time - (moment.tz.zone(zone)?.utcOffset(time) ?? 0) * MINUTE;
}

export const dayOf = (time: number, zone: string): Day => toIso(wallClock(time, zone)).slice(0, 10);

export function minuteOfDay(time: number, zone: string): number {
  return Math.floor((((wallClock(time, zone) % DAY) + DAY) % DAY) / MINUTE);
}

/** When the zone's clocks show `minute` on `day`. A time that summer time skips moves forward. */
export function timeAt(day: Day, minute: number, zone: string): number {
  const wall = Date.parse(day) + minute * MINUTE;
  return wall + (moment.tz.zone(zone)?.parse(wall) ?? 0) * MINUTE;
}

export const addDays = (day: Day, days: number): Day => toIso(Date.parse(day) + days * DAY).slice(0, 10);

export const addMonths = (day: Day, months: number): Day =>
  moment.utc(day).add(months, 'months').format('YYYY-MM-DD');

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY;

/** Monday is 0. */
export const weekdayOf = (day: Day): number => (new Date(day).getUTCDay() + 6) % 7;

export function spanOfDays(first: Day, count: number, zone: string): Span {
  return { start: timeAt(first, 0, zone), end: timeAt(addDays(first, count), 0, zone) };
}

/** `08:30` is 510. */
export const clockToMinute = (clock: string): number =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

export function minuteToClock(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export const formatClock = (time: number, zone: string): string => minuteToClock(minuteOfDay(time, zone));

/** Formats with a moment pattern, in the zone. */
export function formatTime(time: number, zone: string, pattern = 'ddd D MMM, HH:mm'): string {
  return moment.utc(wallClock(time, zone)).format(pattern);
}

export const formatDay = (day: Day, pattern = 'ddd D MMM'): string =>
  moment.utc(Date.parse(day)).format(pattern);

/** `90 min`, `3 h`, `2 h 30 min`, `2 days 4 h`. */
export function formatDuration(minutes: number): string {
  if (minutes < 120) return `${minutes} min`;
  const days = Math.floor(minutes / 1440);
  const hours = Math.floor((minutes % 1440) / 60);
  return [
    days && `${days} ${days === 1 ? 'day' : 'days'}`,
    hours && `${hours} h`,
    minutes % 60 && `${minutes % 60} min`,
  ]
    .filter(Boolean)
    .join(' ');
}
