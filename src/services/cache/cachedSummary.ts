import type { ConversationSummary, Message } from '@/services/api/generated';
import { addMessageToSummary } from '@/utils/chats/summaryRules';
import { selectNewerVersion } from '@/utils/sorting/compare';

/**
 * A summary as the server computed it, and the messages that arrived since. Keeping them apart
 * counts each message once, in whatever order events and responses arrive.
 */
export interface CachedSummary {
  id: string;
  confirmed: ConversationSummary;
  laterMessages: Message[];
}

export function mergeSummary(
  current: CachedSummary | undefined,
  incoming: ConversationSummary,
): CachedSummary {
  const confirmed = selectNewerVersion(current?.confirmed, incoming);
  const laterMessages = (current?.laterMessages ?? []).filter(
    (message) => message.createdAt > confirmed.updatedAt,
  );
  return { id: incoming.conversationId, confirmed, laterMessages };
}

export function resolveSummary(
  cachedSummary: CachedSummary | undefined,
  userId: string,
): ConversationSummary | undefined {
  return cachedSummary?.laterMessages.reduce(
    (summary, message) => addMessageToSummary(summary, message, userId),
    cachedSummary.confirmed,
  );
}
