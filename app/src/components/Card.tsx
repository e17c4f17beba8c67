import { createContext, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../theme/colors';
import { radius, space } from '../theme/metrics';

/** True on a white surface, where fields and chips take the warm grey fill. */
export const OnCard = createContext(false);

export function Card({ style, ...view }: ViewProps): ReactElement {
  return (
    <OnCard value>
      <View {...view} style={[styles.card, style]} />
    </OnCard>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.row, padding: space.card, gap: space.gap },
});
