import type { ReactElement } from 'react';
import {
  useWindowDimensions,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/design/spacing';
import { maxFontScale, textStyles } from '@/design/textStyles';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import type { Message } from '@/services/api/generated';
import type { SendState } from '@/utils/messages/sendState';
import { formatTime } from '@/utils/time/formatTime';

import { sendStateIconProps } from '../sendStateIconProps';
import { sendStateWidth, useStyles } from './Timestamp.styles';

/** An upper bound for the mean width of the label's characters in Inter. */
const characterWidthDp = textStyles.caption.fontSize * 0.58;

interface TimestampProps {
  message: Message;
  sendState?: SendState;
  accessibilityProps?: AccessibilityProps;
  style?: StyleProp<ViewStyle>;
}

function useTimeLabel({ createdAt, editedAt, deletedAt }: Message): string {
  const time = formatTime(createdAt, useTimeContext());
  return editedAt && !deletedAt ? `Edited ${time}` : time;
}

/** A message's time and send state. */
export function Timestamp(props: TimestampProps): ReactElement {
  const { message, sendState, accessibilityProps, style } = props;
  const styles = useStyles();
  const label = useTimeLabel(message);
  return (
    <View style={[styles.timestamp, style]}>
      <Text variant="caption" color="textSecondary" {...accessibilityProps}>
        {label}
      </Text>
      {sendState && (
        <View style={styles.sendState}>
          <Icon {...sendStateIconProps[sendState]} />
        </View>
      )}
    </View>
  );
}

/** An inline view that keeps the end of a text's last line free for a `Timestamp` laid over it. */
export function TimestampSpacer({ message, sendState }: TimestampProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale.default);
  const labelWidth = useTimeLabel(message).length * characterWidthDp * fontScale;
  const width = spacing.sm + labelWidth + (sendState ? sendStateWidth : 0);
  return <View style={{ width, height: 1 }} />;
}
