import { DAY_MINUTES, piecesOn, workingMinutes } from '@studio/core/calendar/layout';
import { dayOf, minuteOfDay, type Day } from '@studio/core/time';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Chip } from '../../../components/Chip';
import { Txt } from '../../../components/Txt';
import { useStudio } from '../../../hooks/copy';
import { useNav } from '../../../hooks/navigation';
import { useTabBarClearance } from '../../../hooks/useTabBarClearance';
import { colors } from '../../../theme/colors';
import { layout, radius, space } from '../../../theme/metrics';
import { Swipe } from '../Swipe';
import type { Agenda } from '../useAgenda';
import { DragPreview } from './DragPreview';
import { AXIS_WIDTH, NARROWEST_COLUMN } from './geometry';
import { NowLine, Ruling } from './Ruling';
import { StationColumn } from './StationColumn';
import { useDrag } from './useDrag';
import { useGridScroll } from './useGridScroll';

type DayViewProps = {
  day: Day;
  agenda: Agenda;
  now: number;
  hourHeight: number;
  onStep: (days: number) => void;
};

export function DayView({ day, agenda, now, hourHeight, onStep }: DayViewProps): ReactElement {
  const nav = useNav();
  const studio = useStudio();
  const clearance = useTabBarClearance();
  const { stations } = agenda;
  const screen = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  const room = (measured || screen.width) - AXIS_WIDTH;
  const fits = stations.length * NARROWEST_COLUMN <= room;
  const column = fits ? room / stations.length : NARROWEST_COLUMN;
  const scale = useMemo(() => ({ column, minute: hourHeight / 60 }), [column, hourHeight]);
  const height = DAY_MINUTES * scale.minute;
  const nowMinute = dayOf(now, studio.timezone) === day ? minuteOfDay(now, studio.timezone) : null;

  const viewport = useRef<View>(null);
  const across = useGridScroll('x');
  const down = useGridScroll('y');
  const sideways = across.offset;
  const followColumns = useAnimatedStyle(() => ({ transform: [{ translateX: -sideways.get() }] }));
  const { handlers, preview } = useDrag({
    stations,
    scale,
    across,
    down,
    measure: (report) =>
      viewport.current?.measureInWindow((x, y, wide, tall) =>
        report({ left: x + AXIS_WIDTH, top: y, right: x + wide, bottom: y + tall - clearance }),
      ),
  });

  const scrollToWork = useEffectEvent(() => {
    const starts = piecesOn(day, agenda.bookings, studio.timezone)
      .filter(({ dayNumber }) => dayNumber === 1)
      .map(({ start }) => start);
    const firstWork = Math.min(workingMinutes(day, studio)?.start ?? DAY_MINUTES / 3, ...starts);
    const minute = nowMinute === null ? firstWork - 15 : nowMinute - 90;
    down.ref.current?.scrollTo({ y: Math.max(0, minute * scale.minute), animated: false });
  });
  useEffect(() => scrollToWork(), [day, hourHeight, measured]);

  const columns = (
    <View style={[styles.columns, { height }]}>
      {stations.map((station) => (
        <StationColumn
          key={station.id}
          station={station}
          day={day}
          agenda={agenda}
          now={now}
          scale={scale}
          scrolled={down.offset}
          drag={handlers}
        />
      ))}
      {preview && <DragPreview {...preview} day={day} stations={stations} scale={scale} />}
    </View>
  );

  return (
    // A screen that is covered measures as zero wide.
    <View
      style={[layout.fill, styles.panel]}
      onLayout={({
        nativeEvent: {
          layout: { width },
        },
      }) => width > 0 && setMeasured(width)}
    >
      <View style={styles.names}>
        <Animated.View style={[styles.columns, followColumns]}>
          {stations.map(({ id, name }) => (
            <Txt
              key={id}
              kind="section"
              color={colors.text}
              centred
              numberOfLines={2}
              style={[styles.name, { width: column }]}
            >
              {name}
            </Txt>
          ))}
        </Animated.View>
      </View>
      {agenda.bookings.length === 0 && (
        <View style={[layout.row, styles.empty]}>
          <Txt kind="strong" style={layout.fill}>
            {nowMinute === null ? 'No bookings on this day' : 'No bookings today'}
          </Txt>
          <Chip selected label="Add booking" onPress={() => nav.navigate('BookingForm', { day })} />
        </View>
      )}
      <View ref={viewport} collapsable={false} style={[layout.fill, styles.viewport]}>
        <Animated.ScrollView
          ref={down.ref}
          onScroll={down.onScroll}
          scrollEventThrottle={16}
          contentContainerStyle={{ paddingBottom: clearance }}
        >
          <View style={{ height }}>
            <Ruling day={day} scale={scale} nowMinute={nowMinute} />
            <Animated.ScrollView
              horizontal
              bounces={false}
              ref={across.ref}
              onScroll={across.onScroll}
              scrollEventThrottle={16}
              style={styles.besideAxis}
            >
              {fits ? <Swipe onStep={onStep}>{columns}</Swipe> : columns}
            </Animated.ScrollView>
            {nowMinute !== null && <NowLine minute={nowMinute} scale={scale} />}
          </View>
        </Animated.ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  names: { marginLeft: AXIS_WIDTH, overflow: 'hidden' },
  name: { flexShrink: 0, alignSelf: 'center', paddingVertical: 10, paddingHorizontal: 4, fontWeight: '700' },
  columns: { flexDirection: 'row' },
  besideAxis: { marginLeft: AXIS_WIDTH },
  viewport: { borderTopWidth: 1, borderColor: colors.divider },
  empty: { paddingHorizontal: space.gutter, paddingVertical: space.tight, backgroundColor: colors.field },
});
