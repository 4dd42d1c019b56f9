import { useUserServices } from '@/hooks/session/useUserServices';
import { resolveSummary } from '@/services/cache/cachedSummary';
import { getRow } from '@/services/cache/tables';

/** The returned function marks a chat as read up to its newest confirmed message. */
export function useMarkChatRead(conversationId: string): () => void {
  const { outbox, queryClient, userId } = useUserServices();
  return () => {
    const cachedSummary = getRow(queryClient, 'summaries', conversationId);
    const lastReadAt = resolveSummary(cachedSummary, userId)?.lastMessageAt;
    if (lastReadAt) {
      outbox.enqueueCommand({ type: 'markConversationRead', conversationId, lastReadAt });
    }
  };
}
