import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from './Txt';

export type LabelledProps = { label: string; error?: string; hint?: string; children: ReactNode };

/** A control with its label above and its error or hint below. */
export function Labelled({ label, error, hint, children }: LabelledProps): ReactElement {
  return (
    <View style={styles.block}>
      <Txt kind="label">{label}</Txt>
      {children}
      {error ? (
        <Txt kind="error" role="alert">
          {error}
        </Txt>
      ) : hint ? (
        <Txt kind="secondary">{hint}</Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: 6 } });
