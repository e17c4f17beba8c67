import type { Booking } from '@studio/core/bookings/model';
import { fitsOpeningHours } from '@studio/core/studios/hours';
import { formatTime, type Span } from '@studio/core/time';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useRow, useStudio } from '../../../hooks/copy';

/** What is unusual about the chosen time, but allowed. */
export function TimeWarnings({
  wanted,
  sameCar,
}: {
  wanted: Span;
  sameCar: Booking | undefined;
}): ReactElement {
  const studio = useStudio();
  const station = useRow('stations', sameCar?.stationId)?.name ?? 'another station';
  return (
    <>
      {sameCar && (
        <Notice
          title="This car is already booked then"
          text={`${sameCar.plate} is in ${station} from ${formatTime(Date.parse(sameCar.start), studio.timezone)}.`}
        />
      )}
      {!fitsOpeningHours(wanted, studio) && (
        <Notice
          title="Outside opening hours"
          text="The studio is closed for some or all of this time. You can still save."
        />
      )}
    </>
  );
}
