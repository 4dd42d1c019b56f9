import { useTable } from '@/hooks/cache/useTable';
import { useOutboxEntries } from '@/hooks/outbox/useOutboxEntries';
import { useUserId } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { getDisplayedConversation } from '@/services/outbox/pending/pendingConversations';
import { findChatMatches, type ChatMatches } from '@/utils/chats/findChatMatches';

import { useChatList } from './useChatList';

/** Returns the chats and the members that match `query`. A blank `query` matches all of them. */
export function useChatMatches(query: string): ChatMatches {
  const userId = useUserId();
  const { activeMembers, getMember } = useMembers();
  const table = useTable('conversations');
  const entries = useOutboxEntries();
  const summaries = [...useChatList('all').items, ...useChatList('archived').items];

  const conversations = summaries.flatMap(
    ({ conversationId: id }) =>
      getDisplayedConversation(id, table.rows[id]?.value, entries, userId) ?? [],
  );
  return findChatMatches(query, { conversations, activeMembers, getMember, userId });
}
