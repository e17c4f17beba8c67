import type { Booking } from '@studio/core/bookings/model';
import { holdsStation, STATUS_LABEL } from '@studio/core/bookings/status';
import { formatSpan, partLabel, percentBooked, type Flag, type Piece } from '@studio/core/calendar/layout';
import type { Hours } from '@studio/core/studios/hours';
import { spanOf } from '@studio/core/time';
import { countOf, joinParts } from '@studio/core/wording';
import type { Agenda } from './useAgenda';

/** What a screen reader says for a booking in the calendar. */
export function describeBooking(
  piece: Piece<Booking>,
  stationName: string,
  zone: string,
  flag?: Flag | null,
): string {
  const { row } = piece;
  return [
    formatSpan(spanOf(row), zone),
    row.plate,
    row.customerName,
    STATUS_LABEL[row.status],
    flag,
    partLabel(piece),
    stationName,
  ]
    .filter(Boolean)
    .join(', ');
}

/** `9 bookings · 1 ready` for a day, `58 bookings · 64% booked` for longer. */
export function describeAgenda(
  { state, days, bookings, stations, allStations }: Agenda,
  hours: Hours,
): string {
  if (state !== 'ready') return state === 'loading' ? 'Loading…' : 'Not loaded';
  const ready = bookings.filter(({ status }) => status === 'ready').length;
  return joinParts(
    countOf(bookings.filter(({ status }) => holdsStation(status)).length, 'booking'),
    days.length > 1
      ? `${percentBooked(days, bookings, stations.length, hours)}% booked`
      : ready > 0 && `${ready} ready`,
    stations.length < allStations.length && `${stations.length} of ${allStations.length} stations`,
  );
}
