import { STATUS_LABEL, type BookingStatus } from '@studio/core/bookings/status';
import type { ReactElement } from 'react';
import { STATUS_TONE } from '../theme/colors';
import { Badge } from './Badge';

export function StatusBadge({ status }: { status: BookingStatus }): ReactElement {
  return <Badge label={STATUS_LABEL[status]} tone={STATUS_TONE[status]} />;
}
