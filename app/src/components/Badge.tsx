import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../theme/colors';
import { radius } from '../theme/metrics';
import { Txt } from './Txt';

export type BadgeProps = { label: string; tone?: Tone };

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].wash }]}>
      <Txt kind="caption" color={tones[tone].ink} numberOfLines={1}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, paddingHorizontal: 9, paddingVertical: 4 },
});
