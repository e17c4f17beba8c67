import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTouchHold } from './useTouchHold';

type SwipeProps = { onStep: (steps: number) => void; children: ReactNode };

const FAR_ENOUGH = 50;

/** A sideways swipe steps to the next or the previous period. */
export function Swipe({ onStep, children }: SwipeProps): ReactElement {
  const hold = useTouchHold();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-16, 16])
    .onStart(() => hold(true))
    .onEnd(({ translationX }, finished) => {
      hold(false);
      if (finished && Math.abs(translationX) > FAR_ENOUGH) onStep(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
