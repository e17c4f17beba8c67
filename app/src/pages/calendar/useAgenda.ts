import { holdsStation } from '@studio/core/bookings/status';
import { stationsInUse } from '@studio/core/calendar/layout';
import { daysOf, firstDayOf, type Period } from '@studio/core/calendar/periods';
import type { Station } from '@studio/core/stations/model';
import { spanOfDays, type Day } from '@studio/core/time';
import { useMemo } from 'react';
import { useSchedule, type Schedule } from '../../hooks/bookings';
import { useStudio } from '../../hooks/copy';
import { useAppSelector } from '../../hooks/store';
import { selectStations } from '../../redux/copy/selectors';
import type { Preferences } from './usePreferences';

export type Agenda = Schedule & {
  days: Day[];
  stations: Station[];
  /** The stations that the filter chooses from. */
  allStations: Station[];
};

/** What the calendar shows for the period around a day, after the user's filters. */
export function useAgenda(period: Period, day: Day, { stationIds, showCancelled }: Preferences): Agenda {
  const { timezone } = useStudio();
  const everyStation = useAppSelector(selectStations);
  const days = useMemo(() => daysOf(period, day), [period, day]);
  const schedule = useSchedule(spanOfDays(firstDayOf(period, day), days.length, timezone));

  return useMemo(() => {
    const bookings = schedule.bookings.filter(({ status }) => showCancelled || holdsStation(status));
    const allStations = stationsInUse(everyStation, bookings);
    const chosen = allStations.filter(({ id }) => stationIds.includes(id));
    const stations = chosen.length > 0 ? chosen : allStations;
    const shown = (row: { stationId: string }): boolean => stations.some(({ id }) => id === row.stationId);
    return {
      ...schedule,
      days,
      stations,
      allStations,
      bookings: bookings.filter(shown),
      blocks: schedule.blocks.filter(shown),
    };
  }, [schedule, days, everyStation, stationIds, showCancelled]);
}
