import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useTable } from '@/hooks/cache/useTable';
import { useOutboxEntries } from '@/hooks/outbox/useOutboxEntries';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import { loadConversationPage } from '@/services/cache/loadListPage';
import { queryKeys } from '@/services/cache/queryKeys';
import { getDisplayedConversation } from '@/services/outbox/pending/pendingConversations';
import { findChatMatches, type ChatMatches } from '@/utils/chats/findChatMatches';

import { useChatList } from './useChatList';
import { useServerSearchQuery } from './useServerSearchQuery';

/**
 * Returns the chats and the members that match `query`; a blank `query` matches all of them.
 * Listed chats match at once, and the server adds those beyond the loaded pages.
 */
export function useChatMatches(query: string): ChatMatches {
  const services = useUserServices();
  const { api, userId } = services;
  const workspaceId = useWorkspaceId();
  const { activeMembers, getMember } = useMembers();
  const table = useTable('conversations');
  const entries = useOutboxEntries();
  const lists = [useChatList('all'), useChatList('archived')];
  const { serverQuery } = useServerSearchQuery(query);
  const { data: serverPage } = useQuery({
    queryKey: queryKeys.chatSearch(workspaceId, serverQuery),
    queryFn: ({ signal }) =>
      loadConversationPage(
        services,
        api.listConversations({ path: { workspaceId }, query: { query: serverQuery }, signal }),
      ),
    enabled: serverQuery !== '' && lists.some((list) => list.hasMore),
    placeholderData: keepPreviousData,
  });

  const conversationIds = new Set([
    ...lists.flatMap((list) => list.items).map((summary) => summary.conversationId),
    ...(serverPage?.ids ?? []),
  ]);
  const conversations = [...conversationIds].flatMap(
    (id) => getDisplayedConversation(id, table.rows[id]?.value, entries, userId) ?? [],
  );
  return findChatMatches(query, { conversations, activeMembers, getMember, userId });
}
