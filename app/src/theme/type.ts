import { StyleSheet } from 'react-native';
import { colors } from './colors';

export const typeStyles = StyleSheet.create({
  title: { fontSize: 26, fontWeight: '700', letterSpacing: -0.6, color: colors.text },
  heading: { fontSize: 18, fontWeight: '700', letterSpacing: -0.2, color: colors.text },
  strong: { fontSize: 15, fontWeight: '600', color: colors.text },
  body: { fontSize: 15, color: colors.text },
  secondary: { fontSize: 13, fontWeight: '500', color: colors.secondary },
  section: { fontSize: 13, fontWeight: '600', color: colors.secondary },
  label: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
    color: colors.secondary,
  },
  caption: { fontSize: 12, fontWeight: '600', color: colors.secondary },
  error: { fontSize: 13, fontWeight: '600', color: colors.danger },
});
