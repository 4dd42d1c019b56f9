import { useUserId } from '@/hooks/session/useUserServices';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';
import type { Conversation } from '@/services/api/generated';
import { getPartnerId, isReadOnly } from '@/utils/chats/conversationRules';

/** The returned function opens the task composer, for the partner if it is a direct chat. */
export function useMakeTask(conversation: Conversation): (text?: string) => void {
  const userId = useUserId();
  const { openTaskComposer } = useTaskComposer();
  const source = isReadOnly(conversation)
    ? {}
    : { assigneeId: getPartnerId(conversation, userId), sourceConversationId: conversation.id };
  return (text) => openTaskComposer({ text, ...source });
}
