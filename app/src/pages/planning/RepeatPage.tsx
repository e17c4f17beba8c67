import type { Booking } from '@studio/core/bookings/model';
import { cancellableFrom } from '@studio/core/planning/repeat';
import { useState, type ReactElement } from 'react';
import { useTable } from '../../hooks/copy';
import type { PageProps } from '../../hooks/navigation';
import { RepeatForm } from './RepeatForm';
import { Series } from './Series';
import { WithBooking } from './WithBooking';

export function RepeatPage({ route }: PageProps<'Repeat'>): ReactElement {
  return (
    <WithBooking bookingId={route.params.bookingId} title="Repeat">
      {(booking) => <Repeat booking={booking} />}
    </WithBooking>
  );
}

function Repeat({ booking }: { booking: Booking }): ReactElement {
  const following = cancellableFrom(booking, [...useTable('bookings').values()]);
  // Decided once, so that the screen does not turn into the other one while it saves.
  const [repeated] = useState(following.some(({ id }) => id !== booking.id));
  return repeated ? <Series booking={booking} following={following} /> : <RepeatForm booking={booking} />;
}
