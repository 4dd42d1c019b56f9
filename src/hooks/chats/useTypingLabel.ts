import { useMembers } from '@/hooks/workspaces/useMembers';
import type { Conversation } from '@/services/api/generated';
import { formatTypingStatus } from '@/utils/chats/formatTypingStatus';

import { useTypingUserIds } from './useTypingUserIds';

/** Returns `undefined` while nobody is typing. */
export function useTypingLabel({ id, kind }: Conversation): string | undefined {
  const { getDisplayName } = useMembers();
  const userIds = useTypingUserIds(id);
  return userIds.length > 0 ? formatTypingStatus(kind, userIds.map(getDisplayName)) : undefined;
}
