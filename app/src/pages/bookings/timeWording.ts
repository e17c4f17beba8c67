import { dayOf, formatClock, formatTime } from '@studio/core/time';

/** The clock time alone on the day of `from`, and with its date on any other. */
export function clockFrom(from: number, time: number, zone: string): string {
  return dayOf(from, zone) === dayOf(time, zone) ? formatClock(time, zone) : formatTime(time, zone);
}
