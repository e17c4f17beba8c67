import { clockToMinute, dayOf, formatClock, timeAt, toIso, type Day } from '@studio/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Labelled } from '../../components/Labelled';
import { WhenInput } from '../../components/WhenInput';
import { useStudio } from '../../hooks/copy';
import { layout } from '../../theme/metrics';

export type MomentFieldProps = {
  label: string;
  /** An ISO instant. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
};

/** A date and a time on the studio's wall, side by side. */
export function MomentField({ label, value, onChange, error }: MomentFieldProps): ReactElement {
  const { timezone } = useStudio();
  const day = dayOf(Date.parse(value), timezone);
  const clock = formatClock(Date.parse(value), timezone);
  const change = (toDay: Day, toClock: string): void =>
    onChange(toIso(timeAt(toDay, clockToMinute(toClock), timezone)));
  return (
    <Labelled label={label} error={error}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <WhenInput
            mode="date"
            label={`${label} date`}
            value={day}
            error={error}
            onChange={(next) => change(next, clock)}
          />
        </View>
        <View style={layout.fill}>
          <WhenInput
            mode="time"
            label={`${label} time`}
            value={clock}
            error={error}
            onChange={(next) => change(day, next)}
          />
        </View>
      </View>
    </Labelled>
  );
}
