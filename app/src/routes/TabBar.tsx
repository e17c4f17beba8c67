import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Icon } from 'iconsax-react-nativejs';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import Setting4 from 'iconsax-react-nativejs/dist/esm/Setting4';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Tap } from '../components/Tap';
import { colors } from '../theme/colors';
import { layout, radius, size } from '../theme/metrics';
import type { TabParams } from './params';

const ICONS: Record<keyof TabParams, Icon> = { Calendar, Customers: Profile2User, Settings: Setting4 };
const IN_PILL = 2;
const PADDING = 6;

/** A floating pill of tabs, with Settings as a round button beside it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const [slot, setSlot] = useState(0);
  const active = state.index;
  const capsule = useAnimatedStyle(() => ({
    opacity: active < IN_PILL ? 1 : 0,
    transform: [{ translateX: withTiming(Math.min(active, IN_PILL - 1) * slot, { duration: 180 }) }],
  }));

  const tabs = state.routes.map(({ key, name }, index) => {
    const Glyph = ICONS[name as keyof TabParams];
    const selected = index === active;
    return (
      <Tap
        key={key}
        role="tab"
        aria-selected={selected}
        aria-label={name}
        onPress={() => {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          navigation.navigate(name);
        }}
        style={[layout.fill, layout.centre, styles.tab, selected && index === IN_PILL && styles.lit]}
      >
        <Glyph
          size={24}
          color={selected ? colors.onCoffee : colors.onCoffeeMuted}
          variant={selected ? 'Bold' : 'Linear'}
        />
      </Tap>
    );
  });

  return (
    <View style={[styles.dock, { bottom: Math.max(insets.bottom, size.tabBarInset) }]}>
      <View role="tablist" style={styles.bar}>
        <View
          style={[layout.fill, styles.pill]}
          onLayout={({ nativeEvent }) => setSlot((nativeEvent.layout.width - 2 * PADDING) / IN_PILL)}
        >
          <Animated.View style={[styles.capsule, styles.lit, { width: slot }, capsule]} />
          {tabs.slice(0, IN_PILL)}
        </View>
        <View style={[styles.pill, { width: size.tabBar }]}>{tabs[IN_PILL]}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: size.tabBarInset,
    right: size.tabBarInset,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: { flexDirection: 'row', gap: 10, width: '100%', maxWidth: size.form },
  pill: {
    flexDirection: 'row',
    height: size.tabBar,
    padding: PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.coffee,
    boxShadow: '0 8px 18px rgba(28, 25, 23, 0.22)',
  },
  capsule: { position: 'absolute', top: PADDING, bottom: PADDING, left: PADDING, borderRadius: radius.pill },
  lit: { backgroundColor: colors.capsule },
  tab: { borderRadius: radius.pill },
});
