import { clockToMinute, dayOf, formatClock, timeAt, toIso } from '@studio/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Labelled } from '../../../components/Labelled';
import { WhenInput } from '../../../components/WhenInput';
import { useStudio } from '../../../hooks/copy';
import type { Binding } from '../../../hooks/useForm';
import { layout } from '../../../theme/metrics';
import { clockFrom } from '../timeWording';

export function StartField({
  value,
  onChange,
  error,
  end,
}: Binding<string> & { end: string | undefined }): ReactElement {
  const zone = useStudio().timezone;
  const start = Date.parse(value);
  const day = dayOf(start, zone);
  const clock = formatClock(start, zone);
  const move = (toDay: string, toClock: string): void =>
    onChange(toIso(timeAt(toDay, clockToMinute(toClock), zone)));
  return (
    <Labelled
      label="Start"
      error={error}
      hint={end ? `Ends ${clockFrom(start, Date.parse(end), zone)}` : 'The end follows from the services'}
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          <WhenInput mode="date" label="Date" value={day} onChange={(toDay) => move(toDay, clock)} />
        </View>
        <View style={layout.fill}>
          <WhenInput
            mode="time"
            label="Start time"
            value={clock}
            onChange={(toClock) => move(day, toClock)}
          />
        </View>
      </View>
    </Labelled>
  );
}
