import { hoursToShow, piecesOn, workingMinutes } from '@studio/core/calendar/layout';
import type { Station } from '@studio/core/stations/model';
import { formatClock, formatDay, minuteToClock, type Day, type Span } from '@studio/core/time';
import { countOf, joinParts } from '@studio/core/wording';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { Tap } from '../../components/Tap';
import { Txt } from '../../components/Txt';
import { useStudio } from '../../hooks/copy';
import { useNav } from '../../hooks/navigation';
import { colors, STATUS_TONE, tones } from '../../theme/colors';
import { layout, radius, size, space } from '../../theme/metrics';
import type { Agenda } from './useAgenda';

export type OverviewProps = { agenda: Agenda; today: Day; onOpenDay: (day: Day) => void };

const DATE_WIDTH = 36;
const NAME_WIDTH = 58;
const PADDING = 10;
/** The share of a lane that a bar needs to have room for its plate. */
const WIDE_BAR = 0.28;

const shareOf = (minute: number, shown: Span): number =>
  Math.max(0, Math.min(1, (minute - shown.start) / (shown.end - shown.start)));

function barOf({ start, end }: Span, shown: Span): ViewStyle {
  return { left: `${100 * shareOf(start, shown)}%`, right: `${100 - 100 * shareOf(end, shown)}%` };
}

type LaneProps = { station: Station; day: Day; agenda: Agenda; shown: Span; zone: string };

function Lane({ station, day, agenda, shown, zone }: LaneProps): ReactElement {
  const here = (row: { stationId: string }): boolean => row.stationId === station.id;
  return (
    <View style={styles.lane}>
      <Txt kind="caption" numberOfLines={1} maxFontSizeMultiplier={1.2} style={[styles.small, styles.name]}>
        {station.name}
      </Txt>
      <View style={[layout.fill, styles.track]}>
        {piecesOn(day, agenda.blocks.filter(here), zone).map((piece) => (
          <View key={piece.row.id} style={[styles.bar, styles.blocked, barOf(piece, shown)]} />
        ))}
        {piecesOn(day, agenda.bookings.filter(here), zone).map((piece) => {
          const { ink, wash } = tones[STATUS_TONE[piece.row.status]];
          return (
            <View
              key={piece.row.id}
              style={[
                styles.bar,
                styles.booked,
                barOf(piece, shown),
                { backgroundColor: wash, borderColor: ink },
              ]}
            >
              {shareOf(piece.end, shown) - shareOf(piece.start, shown) > WIDE_BAR && (
                <Txt
                  kind="caption"
                  color={colors.text}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                  style={styles.small}
                >
                  {piece.row.plate}
                </Txt>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

/** Each day's stations as lanes. With one station shown, its jobs are listed too. */
export function WeekView({ agenda, today, onOpenDay }: OverviewProps): ReactElement {
  const nav = useNav();
  const studio = useStudio();
  const zone = studio.timezone;
  const shown = hoursToShow(agenda.days, agenda.bookings, studio);
  const every = shown.end - shown.start > 12 * 60 ? 240 : 120;
  const ticks = Array.from(
    { length: Math.floor((shown.end - shown.start) / every) + 1 },
    (_, index) => shown.start + index * every,
  );

  return (
    <View style={styles.week}>
      <View aria-hidden style={styles.ticks}>
        {ticks.map((minute) => (
          <Txt
            key={minute}
            kind="caption"
            centred
            maxFontSizeMultiplier={1.2}
            style={[styles.small, styles.tick, { left: `${100 * shareOf(minute, shown)}%` }]}
          >
            {minuteToClock(minute).slice(0, 2)}
          </Txt>
        ))}
      </View>
      {agenda.days.map((day) => {
        const pieces = piecesOn(day, agenda.bookings, zone);
        const closed = pieces.length === 0 && !workingMinutes(day, studio);
        const ink = day === today ? colors.accentText : undefined;
        return (
          <View key={day} style={styles.card}>
            <Tap
              aria-label={`${formatDay(day, 'dddd D MMMM')}, ${closed ? 'Closed' : countOf(pieces.length, 'booking')}`}
              onPress={() => onOpenDay(day)}
              style={styles.day}
            >
              <View style={styles.date}>
                <Txt kind="caption" color={ink} maxFontSizeMultiplier={1.2}>
                  {formatDay(day, 'ddd')}
                </Txt>
                <Txt kind="heading" color={ink} maxFontSizeMultiplier={1.2}>
                  {formatDay(day, 'D')}
                </Txt>
              </View>
              <View style={[layout.fill, styles.lanes]}>
                {closed ? (
                  <Txt kind="secondary">Closed</Txt>
                ) : (
                  agenda.stations.map((station) => (
                    <Lane
                      key={station.id}
                      station={station}
                      day={day}
                      agenda={agenda}
                      shown={shown}
                      zone={zone}
                    />
                  ))
                )}
              </View>
            </Tap>
            {agenda.stations.length === 1 &&
              pieces.map(({ row, dayNumber }) => (
                <ListRow
                  key={row.id}
                  title={joinParts(
                    dayNumber === 1 ? formatClock(Date.parse(row.start), zone) : 'Continues',
                    row.plate,
                  )}
                  detail={row.customerName}
                  trailing={<StatusBadge status={row.status} />}
                  onPress={() => nav.navigate('BookingDetail', { bookingId: row.id })}
                />
              ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: space.tight, paddingHorizontal: space.gutter },
  ticks: { height: 14, marginLeft: PADDING + DATE_WIDTH + NAME_WIDTH, marginRight: PADDING },
  tick: { position: 'absolute', width: 24, marginLeft: -12 },
  card: { borderRadius: radius.row, backgroundColor: colors.card },
  day: { flexDirection: 'row', alignItems: 'center', minHeight: size.target, padding: PADDING },
  date: { width: DATE_WIDTH },
  lanes: { gap: 4 },
  lane: { flexDirection: 'row', alignItems: 'center' },
  name: { width: NAME_WIDTH, paddingRight: 4 },
  small: { fontSize: 11 },
  track: { height: 20, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 1,
    marginRight: 1,
    borderRadius: 5,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  booked: { borderLeftWidth: 3, paddingLeft: 2 },
  blocked: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.secondary },
});
