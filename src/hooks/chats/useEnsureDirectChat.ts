import { useUserServices } from '@/hooks/session/useUserServices';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import { getRow } from '@/services/cache/tables';
import { findCreationEntry } from '@/services/outbox/pending/pendingConversations';
import { getDirectConversationId } from '@/utils/chats/conversationRules';

/** The returned function gives the id of a direct chat, and queues its creation if needed. */
export function useEnsureDirectChat(): (partnerId: string) => string {
  const { outbox, queryClient, userId } = useUserServices();
  const workspaceId = useWorkspaceId();

  return (partnerId) => {
    const conversationId = getDirectConversationId(workspaceId, [userId, partnerId]);
    const conversation = getRow(queryClient, 'conversations', conversationId);
    const creationEntry = findCreationEntry(conversationId, outbox.store.getState().entries);
    if (!conversation && !creationEntry) {
      outbox.enqueueCommand({
        type: 'createDirectConversation',
        workspaceId,
        conversationId,
        userId: partnerId,
      });
    }
    return conversationId;
  };
}
