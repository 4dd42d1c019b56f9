import { useMemo } from 'react';

import { usePagedQuery, type PagedList } from '@/hooks/cache/usePagedQuery';
import { useUserServices } from '@/hooks/session/useUserServices';
import type { Message, SharedItemCategory } from '@/services/api/generated';
import { queryKeys } from '@/services/cache/queryKeys';

/** Returns the messages that hold a conversation's media, files or docs, newest first. */
export function useSharedItems(
  conversationId: string,
  category: SharedItemCategory,
): PagedList<Message> {
  const { api } = useUserServices();
  const { pages, ...pagingState } = usePagedQuery(
    queryKeys.sharedItems(conversationId, category),
    async (cursor, signal) => {
      const request = { path: { conversationId }, query: { category, cursor }, signal };
      return (await api.listSharedItems(request)).data;
    },
    // No event updates this list when a message is added.
    { staleTime: 0 },
  );
  const items = useMemo(() => pages.flatMap((page) => page.messages), [pages]);
  return { items, ...pagingState };
}
