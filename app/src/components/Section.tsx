import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';
import { Txt } from './Txt';

export type SectionProps = { title: string; children: ReactNode };

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Txt kind="section" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.tight, marginTop: 6 }, title: { marginLeft: 4 } });
