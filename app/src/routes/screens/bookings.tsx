import { BookingDetailPage } from '../../pages/bookings/detail/BookingDetailPage';
import { BookingFormPage } from '../../pages/bookings/form/BookingFormPage';
import { Stack } from '../stack';

export const bookingScreens = (
  <>
    <Stack.Screen name="BookingForm" component={BookingFormPage} />
    <Stack.Screen name="BookingDetail" component={BookingDetailPage} />
  </>
);
