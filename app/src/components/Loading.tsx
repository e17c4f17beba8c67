import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../theme/colors';

export function Loading(): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: 28 } });
