import type { Booking } from '@studio/core/bookings/model';
import type { ReactElement } from 'react';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useBooking } from '../../hooks/bookings';

export type WithBookingProps = {
  bookingId: string;
  title: string;
  children: (booking: Booking) => ReactElement;
};

/** A screen about one booking, or its loading or error state. */
export function WithBooking({ bookingId, title, children }: WithBookingProps): ReactElement {
  const booking = useBooking(bookingId);
  if (booking.data) return children(booking.data);
  return (
    <Screen title={title} width="form">
      <Loaded remote={booking}>{() => null}</Loaded>
    </Screen>
  );
}
