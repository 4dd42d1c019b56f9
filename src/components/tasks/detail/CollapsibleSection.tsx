import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '@/design/motion';

import { useStyles } from './CollapsibleSection.styles';

/** Slides `children` up and out of view. They stay mounted, and keep their state. */
export function CollapsibleSection({
  isCollapsed,
  children,
}: PropsWithChildren<{ isCollapsed: boolean }>): ReactElement {
  const styles = useStyles();
  const contentHeight = useSharedValue(0);
  const hiddenFraction = useDerivedValue(() =>
    withTiming(isCollapsed ? 1 : 0, { duration: durationsMs.normal }),
  );
  const offsetStyle = useAnimatedStyle(() => ({
    marginTop: -contentHeight.get() * hiddenFraction.get(),
  }));
  return (
    <View aria-hidden={isCollapsed} style={styles.viewport}>
      <Animated.View
        onLayout={({ nativeEvent }) => contentHeight.set(nativeEvent.layout.height)}
        style={offsetStyle}
      >
        {children}
      </Animated.View>
    </View>
  );
}
