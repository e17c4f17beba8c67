import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../components/SwitchRow';
import { Txt } from '../../components/Txt';
import { WhenInput } from '../../components/WhenInput';
import type { Binding } from '../../hooks/useForm';
import { layout, space } from '../../theme/metrics';

export const USUAL_DAY = { open: '08:00', close: '18:00' };

/** Time pickers know midnight only as 00:00, while a day that closes then ends at 24:00. */
const MIDNIGHT = { picked: '00:00', stored: '24:00' };

export type WeekdayHoursProps = Binding<typeof USUAL_DAY | null> & { name: string };

export function WeekdayHours({ name, value, onChange, error }: WeekdayHoursProps): ReactElement {
  return (
    <View>
      <SwitchRow
        label={name}
        detail={value ? undefined : 'Closed'}
        value={value !== null}
        onChange={(open) => onChange(open ? USUAL_DAY : null)}
      />
      {value && (
        <View style={styles.times}>
          <View style={layout.row}>
            <View style={layout.fill}>
              <WhenInput
                mode="time"
                label={`${name} opens`}
                value={value.open}
                onChange={(open) => onChange({ ...value, open })}
              />
            </View>
            <Txt kind="secondary">to</Txt>
            <View style={layout.fill}>
              <WhenInput
                mode="time"
                label={`${name} closes`}
                value={value.close === MIDNIGHT.stored ? MIDNIGHT.picked : value.close}
                error={error}
                onChange={(close) =>
                  onChange({ ...value, close: close === MIDNIGHT.picked ? MIDNIGHT.stored : close })
                }
              />
            </View>
          </View>
          {error ? (
            <Txt kind="error" role="alert">
              {error}
            </Txt>
          ) : null}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { paddingHorizontal: space.card, paddingBottom: space.card, gap: space.tight },
});
