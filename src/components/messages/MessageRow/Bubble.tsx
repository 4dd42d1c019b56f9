import Forward from 'lucide-react-native/icons/forward';
import type { ReactElement } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { durationsMs } from '@/design/motion';
import { useTheme } from '@/design/themes';
import { getTintName } from '@/design/tints';
import { useMessageInteractions } from '@/hooks/messages/useMessageInteractions';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { useDevice } from '@/services/device/DeviceContext';
import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';
import { isTaskCard } from '@/utils/messages/messageRules';
import type { SendState } from '@/utils/messages/sendState';
import { isLargeEmoji } from '@/utils/text/isLargeEmoji';

import { MessageQuoteView } from '../MessageQuoteView';
import { useStyles } from './Bubble.styles';
import { BubbleContent } from './BubbleContent';
import { EmojiContent } from './EmojiContent';

const longPressDelayMs = 200;
const replyAction = { name: 'reply', label: 'Reply' };
const optionsAction = { name: 'options', label: 'Message options' };

interface BubbleProps {
  message: DisplayedMessage;
  sendState: SendState | undefined;
  hasTail: boolean;
  hasSenderName: boolean;
  canReply: boolean;
}

export function Bubble(props: BubbleProps): ReactElement {
  const { message, sendState, hasTail, hasSenderName, canReply } = props;
  const { replyTo, isForwarded, deletedAt } = message;
  const styles = useStyles();
  const { playHaptic } = useDevice();
  const { getDisplayName } = useMembers();
  const { openSheet, showMessage, startReply } = useMessageInteractions();
  const isOutgoing = sendState !== undefined;
  const hasLargeEmoji = !replyTo && !isForwarded && isLargeEmoji(message.body ?? '');

  function openActions(): void {
    if (!deletedAt) {
      playHaptic();
      openSheet('actions', message.id);
    }
  }

  const accessibilityProps: AccessibilityProps = {
    accessibilityHint: `From ${isOutgoing ? 'you' : getDisplayName(message.senderId)}`,
    accessibilityActions: canReply ? [replyAction, optionsAction] : [optionsAction],
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === replyAction.name ? startReply(message) : openActions(),
  };
  const hasHeader = hasSenderName || isForwarded || replyTo !== undefined;
  const contentProps = {
    message,
    sendState,
    hasHeader,
    accessibilityProps,
    onLongPress: openActions,
  };
  const frameStyle = [
    styles.frame,
    isOutgoing && styles.outgoing,
    isTaskCard(message) && styles.taskCard,
    hasTail && (isOutgoing ? styles.outgoingTail : styles.incomingTail),
  ];

  // As one accessible element, the bubble would hide its links and buttons from screen readers.
  return (
    <Pressable
      role="none"
      accessible={false}
      tabIndex={-1}
      unstable_pressDelay={durationsMs.fast}
      delayLongPress={longPressDelayMs}
      onPress={() => KeyboardController.dismiss()}
      onLongPress={openActions}
      style={[styles.container, !hasLargeEmoji && frameStyle]}
    >
      {hasSenderName && <SenderName userId={message.senderId} />}
      {isForwarded && !deletedAt && (
        <View style={styles.forwarded}>
          <Icon icon={Forward} size="xs" color="textSecondary" />
          <Text variant="footnote" color="textSecondary">
            Forwarded
          </Text>
        </View>
      )}
      {replyTo && (
        <View style={styles.quote}>
          <MessageQuoteView
            message={replyTo}
            onPress={() => showMessage(replyTo.id)}
            onLongPress={openActions}
          />
        </View>
      )}
      {hasLargeEmoji ? <EmojiContent {...contentProps} /> : <BubbleContent {...contentProps} />}
    </Pressable>
  );
}

function SenderName({ userId }: { userId: string }): ReactElement {
  const { getDisplayName } = useMembers();
  const color = useTheme().tints[getTintName(userId)].senderName;
  return (
    <Text variant="footnote" weight="semibold" numberOfLines={1} style={{ color }}>
      {getDisplayName(userId)}
    </Text>
  );
}
