import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { buzz } from '../infrastructure/haptics';

export type TapProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Anything that can be tapped: it springs in a little, with a light haptic. */
export function Tap({ onPress, style, disabled, ...pressable }: TapProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const still = useReducedMotion();
  const springTo = (toValue: number): void => {
    if (still) scale.setValue(toValue);
    else
      Animated.spring(scale, {
        toValue,
        speed: 40,
        bounciness: 4,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
  };
  return (
    <AnimatedPressable
      role="button"
      {...pressable}
      disabled={disabled}
      onPressIn={() => springTo(0.97)}
      onPressOut={() => springTo(1)}
      onPress={() => {
        buzz();
        onPress();
      }}
      style={[style, { transform: [{ scale }] }, disabled && { opacity: 0.45 }]}
    />
  );
}
