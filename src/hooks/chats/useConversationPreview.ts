import type { IconComponent } from '@/components/ui/Icon';
import { useDraftText } from '@/hooks/composer/useDraftText';
import { useMessagePreview } from '@/hooks/messages/useMessagePreview';
import { useUserId } from '@/hooks/session/useUserServices';
import type { Conversation } from '@/services/api/generated';
import type { DisplayedSummary } from '@/services/outbox/pending/pendingSummaries';
import { getReadByAllAt } from '@/utils/chats/conversationRules';
import { getSendState, type SendState } from '@/utils/messages/sendState';

import { useSenderLabel } from './useSenderLabel';
import { useTypingLabel } from './useTypingLabel';

export interface ConversationPreview {
  kind: 'typing' | 'draft' | 'message';
  /** Set for the user's own message. */
  sendState?: SendState;
  /** "Draft", or the sender in a group. */
  prefix?: string;
  icon?: IconComponent;
  text: string;
}

/** Returns the first that applies of: typing, an unread message, the draft, the last message. */
export function useConversationPreview(
  conversation: Conversation,
  { lastMessage, unreadCount }: DisplayedSummary,
): ConversationPreview {
  const userId = useUserId();
  const getMessagePreview = useMessagePreview();
  const getSenderLabel = useSenderLabel();
  const typingLabel = useTypingLabel(conversation);
  const draftText = useDraftText(conversation.id).replace(/\s+/g, ' ').trim();

  if (typingLabel) {
    return { kind: 'typing', text: typingLabel };
  }
  if (draftText !== '' && unreadCount === 0) {
    return { kind: 'draft', prefix: 'Draft', text: draftText };
  }
  if (!lastMessage) {
    return { kind: 'message', text: 'No messages yet' };
  }
  const hasContent = lastMessage.kind !== 'system' && !lastMessage.deletedAt;
  const hasSendState = lastMessage.pending ?? (hasContent && lastMessage.senderId === userId);
  return {
    kind: 'message',
    sendState: hasSendState
      ? getSendState(lastMessage, getReadByAllAt(conversation, userId))
      : undefined,
    prefix:
      hasContent && conversation.kind === 'group'
        ? getSenderLabel(lastMessage.senderId)
        : undefined,
    ...getMessagePreview(lastMessage),
  };
}
