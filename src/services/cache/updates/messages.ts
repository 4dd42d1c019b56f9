import type { Message } from '@/services/api/generated';

import type { CacheContext } from '../CacheContext';
import { mergeMessages, type MessageHistory } from '../messageHistory';
import { queryKeys } from '../queryKeys';
import { refreshQueries } from '../refreshQueries';
import { getRow, setRows } from '../tables';
import { reloadConversation, replaceSummary } from './conversations';
import { updateMentionItem } from './feed';
import { purgeDeletedMessages } from './removals';

/** Does nothing for a conversation that was never opened. */
export function updateHistory(
  { queryClient }: CacheContext,
  conversationId: string,
  update: (history: MessageHistory) => MessageHistory,
): MessageHistory | undefined {
  return queryClient.setQueryData<MessageHistory>(
    queryKeys.history(conversationId),
    (history) => history && update(history),
  );
}

export function storeMessages(
  cache: CacheContext,
  conversationId: string,
  messages: Message[],
): void {
  updateHistory(cache, conversationId, (history) => ({
    ...history,
    messages: mergeMessages(history.messages, messages),
  }));
  purgeDeletedMessages(cache, messages);
}

/** A rename does not set `editedAt`, so every change of a doc's message counts as one. */
function hasChangedText({ editedAt, doc, createdAt, updatedAt }: Message): boolean {
  return editedAt !== undefined || (doc !== undefined && updatedAt > createdAt);
}

function updateSummary(cache: CacheContext, message: Message): void {
  const { queryClient } = cache;
  const { conversationId, updatedAt } = message;
  const summary = getRow(queryClient, 'summaries', conversationId);
  if (summary && message.createdAt > summary.confirmed.updatedAt) {
    const laterMessages = mergeMessages(summary.laterMessages, [message]);
    replaceSummary(cache, { ...summary, laterMessages });
    return;
  }
  const isPreviewEdited =
    hasChangedText(message) && summary?.confirmed.lastMessage?.id === message.id;
  if (!summary || message.deletedAt || isPreviewEdited) {
    reloadConversation(cache, conversationId, updatedAt);
  }
}

function updatePin({ queryClient }: CacheContext, message: Message): void {
  const conversation = getRow(queryClient, 'conversations', message.conversationId);
  const pin = conversation?.pinnedMessage;
  if (conversation && pin?.id === message.id && message.updatedAt > pin.updatedAt) {
    const pinnedMessage = message.deletedAt ? undefined : message;
    setRows(queryClient, 'conversations', [{ ...conversation, pinnedMessage }]);
  }
}

export function applyMessageChange(cache: CacheContext, message: Message): void {
  storeMessages(cache, message.conversationId, [message]);
  updateSummary(cache, message);
  if (hasChangedText(message) || message.deletedAt) {
    updatePin(cache, message);
    updateMentionItem(cache, message);
    void refreshQueries(cache.queryClient, queryKeys.messageResults);
  }
}
