import { Platform, StyleSheet } from 'react-native';

export const space = { gutter: Platform.OS === 'ios' ? 22 : 18, card: 14, gap: 12, tight: 8 } as const;

export const radius = { well: 12, row: 16, panel: 22, pill: 999 } as const;

export const size = {
  target: 44,
  field: 52,
  button: 56,
  tabBar: 62,
  tabBarInset: 16,
  form: 420,
  page: 720,
} as const;

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.tight },
  stack: { gap: space.gap },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
