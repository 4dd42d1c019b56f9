import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

import type { BubbleContentProps } from './BubbleContentProps';
import { useStyles } from './EmojiContent.styles';
import { Timestamp } from './Timestamp';

export function EmojiContent(props: BubbleContentProps): ReactElement {
  const { message, sendState, accessibilityProps } = props;
  const styles = useStyles();
  return (
    <>
      <Text
        allowFontScaling={false}
        align={sendState ? 'right' : 'left'}
        style={styles.emoji}
        {...accessibilityProps}
      >
        {message.body}
      </Text>
      <Timestamp {...props} style={[styles.timestamp, !sendState && styles.incomingTimestamp]} />
    </>
  );
}
