import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/design/motion';

import { Pressable } from './Pressable';
import { SettingLabel, type SettingLabelProps } from './SettingLabel';
import { useStyles as useRowStyles } from './SettingRow.styles';
import { checkedThumbOffset, useStyles } from './SwitchRow.styles';

interface SwitchRowProps extends Omit<SettingLabelProps, 'value' | 'isDestructive'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch. Its track is drawn, since a native one would be a nested control. */
export function SwitchRow({ value, onValueChange, ...labelProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? checkedThumbOffset : 0, { duration: durationsMs.fast }) },
    ],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={labelProps.label}
      aria-checked={value}
      accessibilityHint={labelProps.description}
      feedback="highlight"
      onPress={() => onValueChange(!value)}
      style={rowStyles.row}
    >
      <SettingLabel {...labelProps} />
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}
