import type { Booking } from '@studio/core/bookings/model';
import { holdsStation, isOpen, STATUS_LABEL } from '@studio/core/bookings/status';
import { formatSpan, partLabel, type Flag, type Piece } from '@studio/core/calendar/layout';
import { formatTime, spanOf } from '@studio/core/time';
import { joinParts } from '@studio/core/wording';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Tap } from '../../../components/Tap';
import { Txt } from '../../../components/Txt';
import { useNav } from '../../../hooks/navigation';
import { colors, STATUS_TONE, tones } from '../../../theme/colors';
import { layout, size } from '../../../theme/metrics';
import { describeBooking } from '../describe';
import { boxOf, type Scale } from './geometry';
import type { DragHandlers } from './useDrag';

type BookingBlockProps = {
  piece: Piece<Booking>;
  stationName: string;
  zone: string;
  flag: Flag | null;
  scale: Scale;
  scrolled: SharedValue<number>;
  drag: DragHandlers;
};

const HOLD_MS = 350;
const END_GRIP = 20;
const TEXT_HEIGHT = 96;
const LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

type PinnedProps = { top: number; height: number; scrolled: SharedValue<number>; children: ReactNode };

/** Keeps a long job's text in sight while its start is scrolled away. */
function Pinned({ top, height, scrolled, children }: PinnedProps): ReactElement {
  const pinned = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, Math.min(height - TEXT_HEIGHT, scrolled.get() - top)) }],
  }));
  return <Animated.View style={pinned}>{children}</Animated.View>;
}

export function BookingBlock({
  piece,
  stationName,
  zone,
  flag,
  scale,
  scrolled,
  drag,
}: BookingBlockProps): ReactElement {
  const nav = useNav();
  const booking = piece.row;
  const span = spanOf(booking);
  const box = boxOf(piece, scale);
  const { height } = box;
  const { ink, wash } = tones[STATUS_TONE[booking.status]];
  const movable = isOpen(booking.status);
  const extendable = movable && height >= size.target && piece.dayNumber === piece.dayCount;

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(movable)
        .activateAfterLongPress(HOLD_MS)
        .onStart(({ y, absoluteX, absoluteY }) =>
          drag.lift(booking, extendable && y > height - END_GRIP ? 'extend' : 'move', {
            x: absoluteX,
            y: absoluteY,
          }),
        )
        .onUpdate(({ absoluteX, absoluteY }) => drag.follow({ x: absoluteX, y: absoluteY }))
        .onEnd((_event, dropped) => drag.release(dropped)),
    [booking, drag, movable, extendable, height],
  );

  const text = (
    <>
      {height >= 62 && (
        <Txt kind="caption" color={ink} {...LINE} style={styles.small}>
          {piece.dayCount === 1 ? formatSpan(span, zone) : `to ${formatTime(span.end, zone, 'ddd HH:mm')}`}
        </Txt>
      )}
      <Txt kind="strong" {...LINE} style={styles.plate}>
        {booking.plate}
      </Txt>
      {height >= 76 && (
        <Txt {...LINE} style={styles.small}>
          {booking.customerName}
        </Txt>
      )}
      {height >= 36 && (
        <Txt
          kind="caption"
          color={flag ? colors.danger : ink}
          {...LINE}
          numberOfLines={height > TEXT_HEIGHT ? 2 : 1}
          style={styles.small}
        >
          {joinParts(flag, STATUS_LABEL[booking.status], partLabel(piece))}
        </Txt>
      )}
    </>
  );

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={[styles.place, box, !holdsStation(booking.status) && styles.aside]}>
        <Tap
          aria-label={describeBooking(piece, stationName, zone, flag)}
          onPress={() => nav.navigate('BookingDetail', { bookingId: booking.id })}
          style={[
            layout.fill,
            styles.block,
            height < 40 && styles.short,
            { backgroundColor: wash, borderColor: flag ? colors.danger : ink },
          ]}
        >
          {height > 1.5 * TEXT_HEIGHT ? (
            <Pinned {...box} scrolled={scrolled}>
              {text}
            </Pinned>
          ) : (
            text
          )}
          {extendable && <View style={[styles.grip, { backgroundColor: ink }]} />}
        </Tap>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 2, right: 2, paddingBottom: 2 },
  // A cancelled booking may share its time with the one that replaced it.
  aside: { left: '45%', zIndex: 1 },
  block: {
    borderLeftWidth: 3,
    borderRadius: 9,
    paddingLeft: 6,
    paddingRight: 2,
    paddingTop: 4,
    overflow: 'hidden',
  },
  short: { paddingTop: 0, justifyContent: 'center', borderRadius: 6 },
  plate: { fontSize: 14, lineHeight: 17, fontWeight: '700' },
  small: { fontSize: 12, lineHeight: 15 },
  grip: {
    position: 'absolute',
    bottom: 3,
    alignSelf: 'center',
    width: 22,
    height: 3,
    borderRadius: 2,
    opacity: 0.3,
  },
});
