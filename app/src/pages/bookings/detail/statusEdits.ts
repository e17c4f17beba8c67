import { freeStation, setBookingStatus } from '@studio/core/bookings/api';
import type { Booking } from '@studio/core/bookings/model';
import { STATUS_LABEL, type BookingStatus } from '@studio/core/bookings/status';
import type { Thunk } from '../../../redux/store';
import { queueEdit } from '../../../redux/writes';

export const queueStatus = ({ id, plate }: Booking, status: BookingStatus): Thunk<Promise<void>> =>
  queueEdit(
    setBookingStatus,
    { params: { id }, body: { status } },
    {
      label: `Mark ${plate} as ${STATUS_LABEL[status].toLowerCase()}`,
      effects: [{ table: 'bookings', id, set: { status } }],
    },
  );

export const queueFreeing = ({ id, plate }: Booking, end: string): Thunk<Promise<void>> =>
  queueEdit(
    freeStation,
    { params: { id }, body: { at: end } },
    { label: `Free the station of ${plate}`, effects: [{ table: 'bookings', id, set: { end } }] },
  );
