import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs } from '@/design/motion';

import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { snackbarMargin, useStyles } from './Snackbar.styles';

const enteringAnimation = FadeInDown.duration(durationsMs.normal);

export interface SnackbarContent {
  message: string;
  actions?: readonly { label: string; onPress: () => void }[];
}

export type SnackbarPosition = 'top' | 'bottom';

interface SnackbarProps extends SnackbarContent {
  position: SnackbarPosition;
  /** At the bottom, the distance to keep from the keyboard or the bottom inset. */
  offsetDp: number;
  onHeightChange: (heightDp: number) => void;
  onHide: () => void;
}

export function Snackbar({
  message,
  actions = [],
  position,
  offsetDp,
  onHeightChange,
  onHide,
}: SnackbarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement([message, ...actions.map((action) => action.label)].join('. '));
  return (
    <KeyboardStickyView
      enabled={position === 'bottom'}
      offset={{ opened: insets.bottom }}
      style={[
        styles.container,
        position === 'top' ? { top: insets.top } : { bottom: insets.bottom + offsetDp },
      ]}
    >
      <Animated.View
        entering={enteringAnimation}
        onLayout={({ nativeEvent }) =>
          onHeightChange(nativeEvent.layout.height + 2 * snackbarMargin)
        }
        style={styles.snackbar}
      >
        <Text
          role="status"
          variant="callout"
          color="inverseText"
          style={[styles.message, actions.length === 1 && styles.messageBesideAction]}
        >
          {message}
        </Text>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Pressable
              key={label}
              onPress={() => {
                onHide();
                onPress();
              }}
              style={styles.action}
            >
              <Text variant="callout" weight="semibold" color="inverseAction">
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}
