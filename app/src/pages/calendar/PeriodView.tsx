import type { Period } from '@studio/core/calendar/periods';
import { dayOf, type Day } from '@studio/core/time';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { useStudio } from '../../hooks/copy';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { DayView } from './day/DayView';
import { MonthView } from './MonthView';
import { NoStations } from './SetUp';
import { Swipe } from './Swipe';
import type { Agenda } from './useAgenda';
import { WeekView } from './WeekView';

type PeriodViewProps = {
  period: Period;
  day: Day;
  agenda: Agenda;
  now: number;
  hourHeight: number;
  onStep: (steps: number) => void;
  onOpenDay: (day: Day) => void;
};

/** The calendar's body. A period that is not fully loaded is never drawn, as it would look free. */
export function PeriodView({ period, onOpenDay, ...view }: PeriodViewProps): ReactElement {
  const { timezone } = useStudio();
  const paddingBottom = useTabBarClearance();
  const { agenda, now, onStep } = view;
  if (agenda.state === 'loading') return <Loading />;
  if (agenda.state === 'missing')
    return (
      <EmptyState
        icon={CloudCross}
        title={`This ${period} is not loaded`}
        text="Connect to the internet to see its bookings."
      />
    );
  if (agenda.stations.length === 0) return <NoStations />;
  if (period === 'day') return <DayView {...view} />;
  const Overview = period === 'week' ? WeekView : MonthView;
  return (
    <ScrollView contentContainerStyle={{ paddingBottom }}>
      <Swipe onStep={onStep}>
        <Overview agenda={agenda} today={dayOf(now, timezone)} onOpenDay={onOpenDay} />
      </Swipe>
    </ScrollView>
  );
}
