import { holdsStation } from '@studio/core/bookings/status';
import { DAY_MINUTES, flagOf, formatSpan, piecesOn } from '@studio/core/calendar/layout';
import type { Station } from '@studio/core/stations/model';
import { minuteToClock, spanOf, timeAt, toIso, type Day } from '@studio/core/time';
import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Tap } from '../../../components/Tap';
import { Txt } from '../../../components/Txt';
import { useStudio } from '../../../hooks/copy';
import { useNav } from '../../../hooks/navigation';
import { colors } from '../../../theme/colors';
import type { Agenda } from '../useAgenda';
import { BookingBlock } from './BookingBlock';
import { boxOf, type Scale } from './geometry';
import type { DragHandlers } from './useDrag';

const SLOT = 30;
const SLOTS = Array.from({ length: DAY_MINUTES / SLOT }, (_, index) => index * SLOT);

type SlotsProps = { stationName: string; height: number; onPick: (minute: number) => void };

/** The same on every day, so that changing day does not render them again. */
const Slots = memo(function Slots({ stationName, height, onPick }: SlotsProps) {
  return SLOTS.map((minute) => (
    <Pressable
      key={minute}
      role="button"
      aria-label={`Book ${stationName} at ${minuteToClock(minute)}`}
      onPress={() => onPick(minute)}
      style={({ pressed }) => [{ height }, pressed && styles.pressed]}
    />
  ));
});

type StationColumnProps = {
  station: Station;
  day: Day;
  agenda: Agenda;
  now: number;
  scale: Scale;
  scrolled: SharedValue<number>;
  drag: DragHandlers;
};

export const StationColumn = memo(function StationColumn({
  station,
  day,
  agenda,
  now,
  ...grid
}: StationColumnProps): ReactElement {
  const nav = useNav();
  const { timezone } = useStudio();
  const here = (row: { stationId: string }): boolean => row.stationId === station.id;
  const bookings = piecesOn(day, agenda.bookings.filter(here), timezone);
  const blocks = piecesOn(day, agenda.blocks.filter(here), timezone);

  /** A job that ends inside the tapped slot is followed directly. */
  function bookFrom(minute: number): void {
    const ends = [...bookings.filter(({ row }) => holdsStation(row.status)), ...blocks]
      .filter(({ start, end }) => start <= minute && end < minute + SLOT)
      .map(({ end }) => end);
    const start = toIso(timeAt(day, Math.max(minute, ...ends), timezone));
    nav.navigate('BookingForm', { stationId: station.id, start });
  }
  const latestBookFrom = useRef(bookFrom);
  useLayoutEffect(() => {
    latestBookFrom.current = bookFrom;
  });
  const pickSlot = useCallback((minute: number) => latestBookFrom.current(minute), []);

  return (
    <View style={[styles.column, { width: grid.scale.column }]}>
      {station.active && (
        <Slots stationName={station.name} height={SLOT * grid.scale.minute} onPick={pickSlot} />
      )}
      {blocks.map((piece) => (
        <Tap
          key={piece.row.id}
          aria-label={`${formatSpan(spanOf(piece.row), timezone)}, ${piece.row.label}, Blocked, ${station.name}`}
          onPress={() => nav.navigate('BlockForm', { blockId: piece.row.id })}
          style={[styles.blocked, boxOf(piece, grid.scale)]}
        >
          <Txt kind="caption" numberOfLines={2}>
            {piece.row.label}
          </Txt>
        </Tap>
      ))}
      {bookings.map((piece) => (
        <BookingBlock
          key={piece.row.id}
          piece={piece}
          stationName={station.name}
          zone={timezone}
          flag={flagOf(piece.row, now)}
          {...grid}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { borderLeftWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  pressed: { backgroundColor: colors.accentWash },
  blocked: {
    position: 'absolute',
    left: 2,
    right: 2,
    paddingHorizontal: 8,
    paddingVertical: 3,
    overflow: 'hidden',
    borderRadius: 9,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.secondary,
    backgroundColor: colors.field,
  },
});
