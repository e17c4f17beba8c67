import { occupantsOf, type Occupant } from '@studio/core/planning/occupancy';
import { useMemo } from 'react';
import { useTable } from '../../hooks/copy';

/** Everything in the phone's copy that holds a station, by start. */
export function useOccupants(): Occupant[] {
  const bookings = useTable('bookings');
  const blocks = useTable('blocks');
  return useMemo(() => occupantsOf([...bookings.values()], [...blocks.values()]), [bookings, blocks]);
}
