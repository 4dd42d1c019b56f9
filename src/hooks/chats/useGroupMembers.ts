import { useMemo } from 'react';

import { useUserId } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { Conversation, Member } from '@/services/api/generated';

/** Returns the participants of `group`: the user, then the others by name. */
export function useGroupMembers({ participants }: Conversation): Member[] {
  const userId = useUserId();
  const { activeMembers, getMember } = useMembers();
  return useMemo(() => {
    const otherIds = new Set(participants.map((participant) => participant.userId));
    otherIds.delete(userId);
    return [getMember(userId), ...activeMembers.filter((member) => otherIds.has(member.userId))];
  }, [participants, activeMembers, getMember, userId]);
}
