import { useMemo } from 'react';

import { useUserId } from '@/hooks/session/useUserServices';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { Conversation } from '@/services/api/generated';
import { getPartnerId } from '@/utils/chats/conversationRules';
import type { DraftContext } from '@/utils/taskDraft/TaskDraft';

/** Returns what typed text is interpreted against. Without `conversation`, it has no mentions. */
export function useDraftContext(conversation?: Conversation): DraftContext {
  const creatorId = useUserId();
  const { now, timezone } = useTimeContext();
  const { activeMembers } = useMembers();

  return useMemo(() => {
    const participantIds = new Set(conversation?.participants.map(({ userId }) => userId));
    const participants = activeMembers
      .filter(({ userId }) => participantIds.has(userId))
      .map(({ userId, displayName }) => ({ id: userId, displayName }));
    const partnerId = conversation && getPartnerId(conversation, creatorId);
    return { now, timezone, creatorId, partnerId, participants };
  }, [conversation, activeMembers, creatorId, now, timezone]);
}
