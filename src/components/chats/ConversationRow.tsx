import AtSign from 'lucide-react-native/icons/at-sign';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { View, type PressableProps } from 'react-native';

import { sendStateIconProps } from '@/components/messages/sendStateIconProps';
import { Badge } from '@/components/ui/Badge';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { maxFontScale } from '@/design/textStyles';
import { useHasLargeText } from '@/design/useScaledWindowSize';
import { useConversation, useConversationSummary } from '@/hooks/chats/useConversation';
import {
  useConversationPreview,
  type ConversationPreview,
} from '@/hooks/chats/useConversationPreview';
import { useConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import type { Conversation } from '@/services/api/generated';
import type { DisplayedSummary } from '@/services/outbox/pending/pendingSummaries';
import { hasUnmutedUnread } from '@/utils/chats/conversationFilters';
import { findMatchRanges } from '@/utils/text/search';
import { formatChatListTime } from '@/utils/time/formatChatListTime';

import { ConversationAvatar } from './ConversationAvatar';
import { ConversationPreviewLine } from './ConversationPreviewLine';
import { conversationAvatarSize, useStyles } from './ConversationRow.styles';

interface RowOptions extends Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  /** The search query to highlight in the title. */
  query?: string;
  avatarSize?: number;
}

interface RowContentProps extends RowOptions {
  conversation: Conversation;
  summary: DisplayedSummary;
}

function formatAccessibleName(
  title: string,
  { unreadCount, hasUnreadMention, isMuted }: DisplayedSummary,
  { sendState, prefix, text }: ConversationPreview,
): string {
  return [
    title,
    unreadCount > 0 && `${unreadCount} unread`,
    hasUnreadMention && 'mentions you',
    isMuted && 'muted',
    prefix ? `${prefix}: ${text}` : text,
    sendState && sendStateIconProps[sendState].label,
  ]
    .filter(Boolean)
    .join(', ');
}

function RowContent({
  conversation,
  summary,
  query = '',
  avatarSize = conversationAvatarSize,
  ...pressableProps
}: RowContentProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const title = useConversationTitle()(conversation);
  const preview = useConversationPreview(conversation, summary);
  const time = formatChatListTime(
    summary.lastMessageAt ?? conversation.createdAt,
    useTimeContext(),
  );
  const isEmphasized = hasUnmutedUnread(summary);
  return (
    <Pressable
      aria-label={formatAccessibleName(title, summary, preview)}
      accessibilityHint={time}
      feedback="highlight"
      style={styles.row}
      {...pressableProps}
    >
      <ConversationAvatar conversation={conversation} size={avatarSize} />
      <View style={styles.labels}>
        <View style={styles.line}>
          <HighlightedText
            text={title}
            ranges={findMatchRanges(title, query)}
            weight="semibold"
            align="left"
            numberOfLines={hasLargeText ? 2 : 1}
            style={styles.title}
          />
          <Text
            variant="footnote"
            weight={isEmphasized ? 'semibold' : 'regular'}
            color={isEmphasized ? 'primaryText' : 'textSecondary'}
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <ConversationPreviewLine preview={preview} />
          {summary.isMuted && <Icon icon={BellOff} size="sm" color="textSecondary" />}
          {summary.hasUnreadMention && <Icon icon={AtSign} size="sm" color="primaryText" />}
          <Badge count={summary.unreadCount} tone={isEmphasized ? 'primary' : 'neutral'} />
        </View>
      </View>
    </Pressable>
  );
}

export function ConversationRow({
  conversationId,
  ...options
}: RowOptions & { conversationId: string }): ReactElement | null {
  const conversation = useConversation(conversationId);
  const summary = useConversationSummary(conversationId);
  if (!conversation || !summary) {
    return null;
  }
  return <RowContent conversation={conversation} summary={summary} {...options} />;
}
