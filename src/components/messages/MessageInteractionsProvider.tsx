import { useMemo, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';

import { ForwardSheet } from '@/components/chats/ForwardSheet';
import { useConversation } from '@/hooks/chats/useConversation';
import { useComposerActions } from '@/hooks/composer/useComposerActions';
import {
  MessageInteractionsContext,
  type MessageInteractions,
  type MessageSheetName,
} from '@/hooks/messages/useMessageInteractions';
import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';

import { DeleteMessageSheet } from './sheets/DeleteMessageSheet';
import { EmojiSheet } from './sheets/EmojiSheet';
import { MentionSheet } from './sheets/MentionSheet';
import { MessageActionSheet } from './sheets/MessageActionSheet';
import type { MessageSheetProps } from './sheets/MessageSheetProps';
import { ReactionListSheet } from './sheets/ReactionListSheet';
import { ReadReceiptSheet } from './sheets/ReadReceiptSheet';

const sheetComponents: Record<MessageSheetName, ComponentType<MessageSheetProps>> = {
  actions: MessageActionSheet,
  emoji: EmojiSheet,
  reactions: ReactionListSheet,
  info: ReadReceiptSheet,
  forward: ForwardSheet,
  delete: DeleteMessageSheet,
};

interface MessageInteractionsProviderProps {
  conversationId: string;
  messages: DisplayedMessage[];
  showMessage: (messageId: string) => void;
  children: ReactNode;
}

/** Hosts the sheets that message rows open. A row cannot, because the list recycles it. */
export function MessageInteractionsProvider(props: MessageInteractionsProviderProps): ReactElement {
  const { conversationId, messages, showMessage, children } = props;
  const conversation = useConversation(conversationId);
  const { startReply } = useComposerActions(conversationId);
  const [sheet, setSheet] = useState<{ name: MessageSheetName; messageId: string }>();
  const [mentionedUserId, setMentionedUserId] = useState<string>();

  const interactions = useMemo<MessageInteractions>(
    () => ({
      openSheet: (name, messageId) => setSheet({ name, messageId }),
      openMember: setMentionedUserId,
      showMessage,
      startReply,
    }),
    [showMessage, startReply],
  );

  // An open sheet follows changes to its message, and closes permanently when that is removed.
  const message =
    sheet && messages.find(({ id, deletedAt }) => id === sheet.messageId && !deletedAt);
  if (sheet && !message) {
    setSheet(undefined);
  }
  const MessageSheet = sheet && sheetComponents[sheet.name];

  return (
    <MessageInteractionsContext value={interactions}>
      {children}
      {conversation && message && MessageSheet && (
        <MessageSheet
          isOpen
          message={message}
          conversation={conversation}
          onClose={() => setSheet(undefined)}
        />
      )}
      {conversation && mentionedUserId !== undefined && (
        <MentionSheet
          isOpen
          userId={mentionedUserId}
          conversation={conversation}
          onClose={() => setMentionedUserId(undefined)}
        />
      )}
    </MessageInteractionsContext>
  );
}
