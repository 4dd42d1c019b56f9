import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/design/motion';

const activationDistanceDp = 8;
const dismissDistanceDp = 24;
const dismissVelocityDpPerSec = 500;

interface SwipeUpToDismissProps {
  onDismiss: () => void;
  children: ReactNode;
}

export function SwipeUpToDismiss({ onDismiss, children }: SwipeUpToDismissProps): ReactElement {
  const offsetY = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const pan = Gesture.Pan()
    .activeOffsetY([-activationDistanceDp, activationDistanceDp])
    .onUpdate(({ translationY }) => offsetY.set(Math.min(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY < -dismissDistanceDp || velocityY < -dismissVelocityDpPerSec) {
        scheduleOnRN(onDismiss);
      } else {
        offsetY.set(withTiming(0, { duration: durationsMs.fast }));
      }
    });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={offsetStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
