import type { Block } from '@studio/core/blocks/model';
import { getBooking } from '@studio/core/bookings/api';
import type { Booking } from '@studio/core/bookings/model';
import { toIso, type Span } from '@studio/core/time';
import { useMemo } from 'react';
import { useRow, useTable } from './copy';
import { useRemote, type Remote } from './remote';

export type Schedule = {
  /** By start, with the cancelled ones. */
  bookings: Booking[];
  blocks: Block[];
  /** Anything but `ready` means that the lists may be incomplete, and must not be shown as a free day. */
  state: 'ready' | 'loading' | 'missing';
};

function during<Row extends { start: string; end: string }>(
  rows: Iterable<Row>,
  from: string,
  to: string,
): Row[] {
  return [...rows]
    .filter((row) => row.start < to && row.end > from)
    .sort((a, b) => (a.start < b.start ? -1 : 1));
}

/** What overlaps a span of time. */
export function useSchedule({ start, end }: Span): Schedule {
  const bookings = useTable('bookings');
  const blocks = useTable('blocks');
  return useMemo(
    () => ({
      bookings: during(bookings.values(), toIso(start), toIso(end)),
      blocks: during(blocks.values(), toIso(start), toIso(end)),
      state: 'ready',
    }),
    [bookings, blocks, start, end],
  );
}

/** A booking from the copy or, if it is older than that, from the server. */
export function useBooking(id: string | undefined): Remote<Booking> {
  const held = useRow('bookings', id);
  const fetched = useRemote(getBooking, held || !id ? null : { params: { id } });
  return held ? { ...fetched, data: held } : fetched;
}
