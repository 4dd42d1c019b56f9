import Reply from 'lucide-react-native/icons/reply';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { durationsMs } from '@/design/motion';
import { useDevice } from '@/services/device/DeviceContext';

import { useStyles } from './ReplySwipe.styles';

const replyThresholdDp = 40;
const activationOffsetDp = 10;
/** A swipe from the screen's edge belongs to the system's back gesture. */
const backGestureWidthDp = 16;
/** Past the threshold, the row follows the finger at this ratio. */
const overshootRatio = 0.3;

interface ReplySwipeProps {
  isEnabled: boolean;
  onReply: () => void;
  /** The style of the animated view around `children`. */
  contentStyle: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
}

export function ReplySwipe(props: ReplySwipeProps): ReactElement {
  const { isEnabled, onReply, contentStyle, children } = props;
  const styles = useStyles();
  const { playHaptic } = useDevice();
  const distance = useSharedValue(0);
  // Few rows are ever swiped, so a row mounts its indicator with its first swipe.
  const [hasIndicator, setHasIndicator] = useState(false);

  const panGesture = Gesture.Pan()
    .enabled(isEnabled)
    .hitSlop({ left: -backGestureWidthDp })
    .activeOffsetX(activationOffsetDp)
    .failOffsetX(-activationOffsetDp)
    .failOffsetY([-activationOffsetDp, activationOffsetDp])
    .onStart(() => {
      scheduleOnRN(setHasIndicator, true);
    })
    .onUpdate(({ translationX }) => {
      if (translationX > replyThresholdDp && distance.get() <= replyThresholdDp) {
        scheduleOnRN(playHaptic);
      }
      distance.set(Math.max(0, translationX));
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX > replyThresholdDp) {
        scheduleOnRN(onReply);
      }
      distance.set(withTiming(0, { duration: durationsMs.normal }));
    });

  const translationStyle = useAnimatedStyle(() => {
    const overshoot = Math.max(0, distance.get() - replyThresholdDp);
    return { transform: [{ translateX: distance.get() - overshoot * (1 - overshootRatio) }] };
  });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {hasIndicator && <ReplyIndicator distance={distance} />}
        <Animated.View style={[contentStyle, translationStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

function ReplyIndicator({ distance }: { distance: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const progressStyle = useAnimatedStyle(() => {
    const progress = interpolate(distance.get(), [0, replyThresholdDp], [0, 1], 'clamp');
    return { opacity: progress, transform: [{ scale: progress }] };
  });
  return (
    <Animated.View style={[styles.indicator, progressStyle]}>
      <Icon icon={Reply} size="sm" color="primaryText" />
    </Animated.View>
  );
}
