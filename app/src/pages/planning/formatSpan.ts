import { dayOf, formatClock, formatTime, type Span } from '@studio/core/time';

/** `10:00–11:30`, with the end's date if that is another day. */
export function formatSpan({ start, end }: Span, zone: string): string {
  return dayOf(start, zone) === dayOf(end, zone)
    ? `${formatClock(start, zone)}–${formatClock(end, zone)}`
    : `${formatClock(start, zone)} to ${formatTime(end, zone)}`;
}
