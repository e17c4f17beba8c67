import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { workingMinutes } from '@studio/core/calendar/layout';
import { periodTitle, stepPeriod, type Period } from '@studio/core/calendar/periods';
import { dayOf, timeAt, toIso, type Day } from '@studio/core/time';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import CalendarSearch from 'iconsax-react-nativejs/dist/esm/CalendarSearch';
import Filter from 'iconsax-react-nativejs/dist/esm/Filter';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CarSearch, type CarPick } from '../../components/CarSearch';
import { Chip } from '../../components/Chip';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { Sheet } from '../../components/Sheet';
import { useStudio } from '../../hooks/copy';
import { useNav } from '../../hooks/navigation';
import { useAppSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { selectServices } from '../../redux/copy/selectors';
import type { TabParams } from '../../routes/params';
import { layout, space } from '../../theme/metrics';
import { DateSheet } from './DateSheet';
import { describeAgenda } from './describe';
import { OptionsSheet } from './OptionsSheet';
import { PeriodView } from './PeriodView';
import { NoServices } from './SetUp';
import { Stepper } from './Stepper';
import { useAgenda } from './useAgenda';
import { usePreferences } from './usePreferences';
import { WeekStrip } from './WeekStrip';

const VIEWS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function CalendarPage({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Calendar'>): ReactElement {
  const nav = useNav();
  const studio = useStudio();
  const now = useNow();
  const clearance = useTabBarClearance();
  const hasServices = useAppSelector(selectServices).some(({ active }) => active);
  const [preferences, setPreferences] = usePreferences();
  const [period, setPeriod] = useState<Period>('day');
  // Null follows today, so that a phone left open overnight shows the new day.
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const [sheet, setSheet] = useState<'date' | 'options' | 'search' | null>(null);
  const today = dayOf(now, studio.timezone);
  const day = chosenDay ?? today;
  const agenda = useAgenda(period, day, preferences);

  const askedDay = route.params?.day;
  useEffect(() => {
    if (!askedDay) return;
    setChosenDay(askedDay === today ? null : askedDay);
    setPeriod('day');
    navigation.setParams({ day: undefined });
  }, [askedDay, today, navigation]);

  const closeSheet = (): void => setSheet(null);
  const goTo = (wanted: Day): void => setChosenDay(wanted === today ? null : wanted);
  const step = (steps: number): void => goTo(stepPeriod(period, day, steps));

  function openDay(wanted: Day): void {
    closeSheet();
    goTo(wanted);
    setPeriod('day');
  }

  function openCar({ customer, vehicle }: CarPick): void {
    closeSheet();
    if (vehicle) nav.navigate('Vehicle', { vehicleId: vehicle.id });
    else nav.navigate('Customer', { customerId: customer.id });
  }

  function findSlot(): void {
    closeSheet();
    nav.navigate('FindSlot');
  }

  function blockTime(): void {
    closeSheet();
    const start = toIso(timeAt(day, workingMinutes(day, studio)?.start ?? 0, studio.timezone));
    nav.navigate('BlockForm', { start, stationId: agenda.stations.find(({ active }) => active)?.id });
  }

  return (
    <Screen
      fixed
      width="full"
      title={periodTitle(period, day)}
      subtitle={describeAgenda(agenda, studio)}
      actions={
        <>
          <RoundButton icon={SearchNormal1} label="Find a car" onPress={() => setSheet('search')} />
          <RoundButton
            primary
            icon={Add}
            label="New booking"
            onPress={() => nav.navigate('BookingForm', { day })}
          />
        </>
      }
    >
      {!hasServices && agenda.stations.length > 0 && <NoServices />}
      <View style={[layout.row, styles.tools]}>
        <View style={layout.fill}>
          <Segmented label="View" options={VIEWS} value={period} onChange={setPeriod} />
        </View>
        <RoundButton icon={CalendarSearch} label="Go to date" onPress={() => setSheet('date')} />
        <RoundButton
          icon={Filter}
          label="Calendar options"
          primary={agenda.stations.length < agenda.allStations.length}
          onPress={() => setSheet('options')}
        />
      </View>
      {period === 'day' ? (
        <WeekStrip day={day} today={today} onPick={goTo} />
      ) : (
        <Stepper period={period} onStep={step} onToday={() => goTo(today)} />
      )}
      <PeriodView
        period={period}
        day={day}
        agenda={agenda}
        now={now}
        hourHeight={preferences.hourHeight}
        onStep={step}
        onOpenDay={openDay}
      />
      {period === 'day' && day !== today && (
        <View style={[styles.today, { bottom: clearance }]}>
          <Chip selected label="Today" onPress={() => goTo(today)} />
        </View>
      )}
      <Sheet tall open={sheet === 'search'} title="Find a car" onClose={closeSheet}>
        <CarSearch onPick={openCar} />
      </Sheet>
      {sheet === 'date' && <DateSheet day={day} onPick={openDay} onClose={closeSheet} />}
      {sheet === 'options' && (
        <OptionsSheet
          day={day}
          agenda={agenda}
          preferences={preferences}
          onChange={setPreferences}
          onFindSlot={findSlot}
          onBlockTime={blockTime}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.gutter },
  today: { position: 'absolute', left: space.tight },
});
