import type { Span } from '@studio/core/time';

export const AXIS_WIDTH = 48;
export const NARROWEST_COLUMN = 104;

/** The grid's size in points: across one station, and down one minute. */
export type Scale = { column: number; minute: number };

export function boxOf({ start, end }: Span, scale: Scale): { top: number; height: number } {
  return { top: start * scale.minute, height: (end - start) * scale.minute };
}
