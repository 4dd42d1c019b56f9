import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useMessagePreview } from '@/hooks/messages/useMessagePreview';
import { useUserId } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { MessageQuote } from '@/services/api/generated';

import { useStyles } from './MessageQuoteView.styles';

interface MessageQuoteViewProps {
  message: MessageQuote;
  /** Replaces the sender's name. */
  title?: string;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function MessageQuoteView({
  message,
  title,
  onPress,
  onLongPress,
}: MessageQuoteViewProps): ReactElement {
  const styles = useStyles();
  const { getDisplayName } = useMembers();
  const senderName = useUserId() === message.senderId ? 'You' : getDisplayName(message.senderId);
  const { text, icon } = useMessagePreview()(message);
  const content = (
    <>
      <View style={styles.accentBar} />
      <View style={styles.labels}>
        <Text variant="footnote" weight="semibold" color="primaryText" numberOfLines={1}>
          {title ?? senderName}
        </Text>
        <View style={styles.preview}>
          {icon && <Icon icon={icon} size="xs" color="textSecondary" />}
          <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.text}>
            {text}
          </Text>
        </View>
      </View>
    </>
  );
  if (!onPress) {
    return <View style={styles.quote}>{content}</View>;
  }
  return (
    <Pressable
      aria-label={`Reply to ${senderName}: ${text}`}
      accessibilityHint="Shows the original message"
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={styles.quote}
    >
      {content}
    </Pressable>
  );
}
