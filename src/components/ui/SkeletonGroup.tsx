import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '@/design/motion';

const minOpacity = 0.65;
const infiniteRepeatCount = -1;

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its `Skeleton` shapes with one animation, and reads as one "Loading" element. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(minOpacity, { duration: durationsMs.skeletonPulse });
    opacity.set(withRepeat(fade, infiniteRepeatCount, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}
