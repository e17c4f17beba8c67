import { closedMinutes } from '@studio/core/calendar/layout';
import { minuteToClock, type Day } from '@studio/core/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from '../../../components/Txt';
import { useStudio } from '../../../hooks/copy';
import { colors } from '../../../theme/colors';
import { AXIS_WIDTH, boxOf, type Scale } from './geometry';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour * 60);
const LABEL_HEIGHT = 16;

type RulingProps = { day: Day; scale: Scale; nowMinute: number | null };

/** What lies behind the columns: closed hours, hour lines and the time axis. */
export function Ruling({ day, scale, nowMinute }: RulingProps): ReactElement {
  const studio = useStudio();
  const besideNow = (minute: number): boolean =>
    nowMinute !== null && Math.abs(minute - nowMinute) * scale.minute < LABEL_HEIGHT;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {closedMinutes(day, studio).map((closed) => (
        <View key={closed.start} style={[styles.across, styles.closed, boxOf(closed, scale)]} />
      ))}
      {HOURS.map((minute) => (
        <View key={minute} style={[styles.across, styles.hour, { top: minute * scale.minute }]} />
      ))}
      {HOURS.filter((minute) => !besideNow(minute)).map((minute) => (
        <AxisLabel key={minute} minute={minute} scale={scale} />
      ))}
    </View>
  );
}

function AxisLabel({ minute, scale, color }: { minute: number; scale: Scale; color?: string }): ReactElement {
  const top = Math.max(0, minute * scale.minute - LABEL_HEIGHT / 2);
  return (
    <Txt kind="caption" color={color} centred maxFontSizeMultiplier={1.2} style={[styles.label, { top }]}>
      {minuteToClock(minute)}
    </Txt>
  );
}

export function NowLine({ minute, scale }: { minute: number; scale: Scale }): ReactElement {
  return (
    <>
      <AxisLabel minute={minute} scale={scale} color={colors.accentText} />
      <View style={[styles.across, styles.now, { top: minute * scale.minute - 1 }]} />
    </>
  );
}

const styles = StyleSheet.create({
  across: { position: 'absolute', left: AXIS_WIDTH, right: 0, pointerEvents: 'none' },
  closed: { backgroundColor: colors.page },
  hour: { height: 1, backgroundColor: colors.divider },
  now: { height: 2, backgroundColor: colors.accent },
  label: { position: 'absolute', width: AXIS_WIDTH, fontSize: 11, lineHeight: LABEL_HEIGHT },
});
