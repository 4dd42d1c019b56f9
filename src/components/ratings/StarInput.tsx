import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { durationsMs } from '@/design/motion';
import { useDevice } from '@/services/device/DeviceContext';
import { formatScore, scores } from '@/utils/ratings/scores';

import { starSizes, useStyles } from './StarInput.styles';

const peakScale = 1.3;
const halfAnimation = { duration: durationsMs.slow / 2 };

interface StarInputProps {
  /** The accessible name of the group. */
  label: string;
  /** 0 fills no star. */
  value: number;
  onChange: (stars: number) => void;
  size: keyof typeof starSizes;
  style?: StyleProp<ViewStyle>;
}

export function StarInput({ label, value, onChange, size, style }: StarInputProps): ReactElement {
  const styles = useStyles();
  const { playHaptic } = useDevice();
  const filledScale = useSharedValue(1);
  const { iconSize, targetWidth } = starSizes[size];

  function selectScore(stars: number): void {
    onChange(stars);
    playHaptic();
    filledScale.set(
      withSequence(withTiming(peakScale, halfAnimation), withTiming(1, halfAnimation)),
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.stars, style]}>
      {scores.map((stars) => (
        <Pressable
          key={stars}
          role="radio"
          aria-label={formatScore(stars)}
          aria-checked={stars === value}
          // VoiceOver does not read the name of a group.
          accessibilityHint={label}
          onPress={() => selectScore(stars)}
          style={[styles.target, { width: targetWidth }]}
        >
          <AnimatedStar isFilled={stars <= value} size={iconSize} filledScale={filledScale} />
        </Pressable>
      ))}
    </View>
  );
}

interface AnimatedStarProps {
  isFilled: boolean;
  size: number;
  filledScale: SharedValue<number>;
}

function AnimatedStar({ isFilled, size, filledScale }: AnimatedStarProps): ReactElement {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: isFilled ? filledScale.get() : 1 }],
  }));
  return (
    <Animated.View style={scaleStyle}>
      <Icon
        icon={Star}
        size={size}
        color={isFilled ? 'star' : 'outline'}
        fill={isFilled ? 'star' : undefined}
        strokeWidth={1.5}
      />
    </Animated.View>
  );
}
