import { holdsStation } from '@studio/core/bookings/status';
import { percentBooked, workingMinutes } from '@studio/core/calendar/layout';
import { daysOf } from '@studio/core/calendar/periods';
import { formatDay, spanOfDays, toIso, weekdayOf } from '@studio/core/time';
import { countOf } from '@studio/core/wording';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../../components/Tap';
import { Txt } from '../../components/Txt';
import { useStudio } from '../../hooks/copy';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';
import type { OverviewProps } from './WeekView';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** How many cars each day has, and how full it is. */
export function MonthView({ agenda, today, onOpenDay }: OverviewProps): ReactElement {
  const studio = useStudio();
  const holding = agenda.bookings.filter(({ status }) => holdsStation(status));
  return (
    <View style={styles.month}>
      {daysOf('week', today).map((day) => (
        <Txt key={day} aria-hidden kind="caption" centred {...ONE_LINE} style={styles.weekday}>
          {formatDay(day, 'ddd')}
        </Txt>
      ))}
      {agenda.days.map((day, index) => {
        const span = spanOfDays(day, 1, studio.timezone);
        const [from, to] = [toIso(span.start), toIso(span.end)];
        const bookings = holding.filter(({ start, end }) => start < to && end > from);
        const load = percentBooked([day], bookings, agenda.stations.length, studio);
        const closed = bookings.length === 0 && !workingMinutes(day, studio);
        const summary = closed ? 'Closed' : `${countOf(bookings.length, 'booking')}, ${load}% booked`;
        return (
          <Tap
            key={day}
            aria-label={`${formatDay(day, 'dddd D MMMM')}, ${summary}`}
            onPress={() => onOpenDay(day)}
            style={[
              styles.day,
              index === 0 && { marginLeft: `${weekdayOf(day) * COLUMN_PERCENT}%` },
              day === today && styles.today,
            ]}
          >
            <Txt kind="strong" color={closed ? colors.secondary : undefined} {...ONE_LINE}>
              {formatDay(day, 'D')}
            </Txt>
            <Txt kind="caption" {...ONE_LINE} style={styles.count}>
              {closed ? 'Closed' : bookings.length > 0 && countOf(bookings.length, 'car')}
            </Txt>
            {bookings.length > 0 && (
              <View style={styles.track}>
                <View style={[styles.load, { width: `${load}%` }]} />
              </View>
            )}
          </Tap>
        );
      })}
    </View>
  );
}

const COLUMN_PERCENT = 14.28;

const styles = StyleSheet.create({
  month: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: 6,
    paddingVertical: space.tight,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
  },
  weekday: { width: `${COLUMN_PERCENT}%`, paddingVertical: space.tight },
  day: {
    width: `${COLUMN_PERCENT}%`,
    minHeight: 72,
    alignItems: 'center',
    gap: 4,
    paddingVertical: space.tight,
    borderRadius: radius.well,
  },
  today: { backgroundColor: colors.accentWash },
  count: { fontSize: 11 },
  track: {
    width: '66%',
    height: 5,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  load: { height: '100%', backgroundColor: colors.accent },
});
