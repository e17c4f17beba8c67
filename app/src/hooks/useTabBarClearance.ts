import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../theme/metrics';

/** The bottom padding that keeps content clear of the home bar and, on a tab, of the floating tab bar. */
export function useTabBarClearance(): number {
  const inset = Math.max(useSafeAreaInsets().bottom, size.tabBarInset);
  return useContext(BottomTabBarHeightContext) === undefined ? inset : inset + size.tabBar + space.gap;
}
