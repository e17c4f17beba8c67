import { fitsOpeningHours, openSpan, type Hours } from '../studios/hours';
import { addDays, DAY, dayOf, overlaps, timeAt, type Span } from '../time';

/** How far ahead a free slot is looked for. */
export const SLOT_HORIZON = 366 * DAY;

/** The next moment after `time` at which a job could start, going by opening hours alone. */
function nextOpening(time: number, hours: Hours): number {
  const day = dayOf(time, hours.timezone);
  const open = openSpan(day, hours);
  return open && time < open.start ? open.start : timeAt(addDays(day, 1), 0, hours.timezone);
}

/** The earliest span as long as `wanted`, starting no sooner, that is clear of `busy` and inside opening hours. */
export function nextFreeSlot(wanted: Span, busy: readonly Span[], hours: Hours): Span | null {
  const length = wanted.end - wanted.start;
  for (let start = wanted.start; start <= wanted.start + SLOT_HORIZON;) {
    const slot = { start, end: start + length };
    const inTheWay = busy.find((span) => overlaps(span, slot));
    if (inTheWay) start = inTheWay.end;
    else if (fitsOpeningHours(slot, hours)) return slot;
    else start = nextOpening(start, hours);
  }
  return null;
}
