import { useUserServices } from '@/hooks/session/useUserServices';
import type { ConversationSettings } from '@/services/api/generated';

export function useUpdateConversationSettings(
  conversationId: string,
): (settings: ConversationSettings) => void {
  const { outbox } = useUserServices();
  return (settings) =>
    void outbox.enqueueCommand({ type: 'updateConversationSettings', conversationId, settings });
}
