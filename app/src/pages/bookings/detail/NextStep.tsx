import { freedEnd, leavesStationIdle } from '@studio/core/bookings/freeing';
import type { Booking } from '@studio/core/bookings/model';
import type { BookingStatus } from '@studio/core/bookings/status';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useAppDispatch } from '../../../hooks/store';
import { useAction } from '../../../hooks/useAction';
import { useNow } from '../../../hooks/useNow';
import { queueFreeing, queueStatus } from './statusEdits';

const STEPS: Partial<Record<BookingStatus, { label: string; to: BookingStatus }>> = {
  pending: { label: 'Confirm', to: 'confirmed' },
  confirmed: { label: 'Mark in progress', to: 'in_progress' },
  in_progress: { label: 'Mark ready', to: 'ready' },
};

export function NextStep({
  booking,
  onBookAgain,
}: {
  booking: Booking;
  onBookAgain: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  const end = freedEnd(booking, useNow());
  const step = STEPS[booking.status];
  if (step)
    return (
      <Button
        label={step.label}
        icon={TickCircle}
        onPress={() => run(() => dispatch(queueStatus(booking, step.to)))}
      />
    );
  if (end && leavesStationIdle(booking.status))
    return (
      <Button label="Free the station" onPress={() => run(() => dispatch(queueFreeing(booking, end)))} />
    );
  return <Button label="Book again" onPress={onBookAgain} />;
}
