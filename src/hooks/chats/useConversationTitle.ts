import { useCallback } from 'react';

import { useUserId } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { Conversation } from '@/services/api/generated';
import { getPartnerId } from '@/utils/chats/conversationRules';

/** The returned function gives the partner's name, the group's name or the task's title. */
export function useConversationTitle(): (conversation: Conversation) => string {
  const userId = useUserId();
  const { getDisplayName } = useMembers();
  return useCallback(
    (conversation) => {
      const partnerId = getPartnerId(conversation, userId);
      return partnerId ? getDisplayName(partnerId) : (conversation.name ?? '');
    },
    [userId, getDisplayName],
  );
}
