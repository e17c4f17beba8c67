import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { Txt } from './Txt';

export function PlateTag({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.tag}>
      <Txt kind="caption" color={colors.text} numberOfLines={1} style={styles.plate}>
        {children}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    borderWidth: 1,
    borderColor: colors.secondary,
    borderRadius: 5,
    paddingHorizontal: 5,
    paddingVertical: 1,
  },
  plate: { fontWeight: '700', letterSpacing: 0.3 },
});
