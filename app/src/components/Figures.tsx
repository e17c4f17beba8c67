import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/metrics';
import { Txt } from './Txt';

export type FiguresProps = { figures: readonly { label: string; value: string }[] };

/** The row of figures at the top of a detail page. */
export function Figures({ figures }: FiguresProps): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} style={layout.fill}>
          <Txt kind="heading" centred>
            {value}
          </Txt>
          <Txt kind="secondary" centred>
            {label}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 4, paddingVertical: 4 } });
