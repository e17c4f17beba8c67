import { useMemo } from 'react';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';

export type ScrollAxis = {
  ref: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  onScroll: ScrollHandlerProcessed;
};

/** One of the grid's two scrollers, with an offset that follows it without rendering. */
export function useGridScroll(axis: 'x' | 'y'): ScrollAxis {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    offset.set(contentOffset[axis]);
  });
  return useMemo(() => ({ ref, offset, onScroll }), [ref, offset, onScroll]);
}
