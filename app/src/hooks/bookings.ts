import { skipToken } from '@reduxjs/toolkit/query';
import type { Block } from '@studio/core/blocks/model';
import { getBooking } from '@studio/core/bookings/api';
import type { Booking } from '@studio/core/bookings/model';
import { toIso, type Span } from '@studio/core/time';
import { useMemo } from 'react';
import { remote } from '../redux/remote';
import { useOnline, useRow, useTable } from './copy';
import { useRemote, type Remote } from './remote';
import { useAppSelector } from './store';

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

/** What overlaps a span of time. Bookings from before the copy's window are read from the server. */
export function useSchedule({ start, end }: Span): Schedule {
  const bookings = useTable('bookings');
  const blocks = useTable('blocks');
  const online = useOnline();
  const heldFrom = useAppSelector((state) => state.copy.heldFrom);
  const from = toIso(start);
  const to = toIso(end);
  const tooOld = heldFrom !== undefined && from < heldFrom && from < to;
  const { currentData: older, isError } = remote.useBookingsBetweenQuery(
    tooOld ? { from, to: to < heldFrom ? to : heldFrom } : skipToken,
  );
  const whole = tooOld ? older !== undefined : heldFrom !== undefined;
  const failed = !online || isError;
  return useMemo(
    () => ({
      bookings: during(
        [...bookings.values(), ...(older ?? []).filter(({ id }) => !bookings.has(id))],
        from,
        to,
      ),
      blocks: during(blocks.values(), from, to),
      state: whole ? 'ready' : failed ? 'missing' : 'loading',
    }),
    [bookings, blocks, older, from, to, whole, failed],
  );
}

/** A booking from the copy or, if it is older than that, from the server. */
export function useBooking(id: string | undefined): Remote<Booking> {
  const held = useRow('bookings', id);
  const fetched = useRemote(getBooking, held || !id ? null : { params: { id } });
  return held ? { ...fetched, data: held } : fetched;
}
