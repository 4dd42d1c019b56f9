import { useMemo } from 'react';

import { usePagedQuery, type PagedList } from '@/hooks/cache/usePagedQuery';
import { useIsOffline } from '@/hooks/session/useIsOffline';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import { queryKeys } from '@/services/cache/queryKeys';
import { getMessageResults, type MessageResult } from '@/utils/chats/messageResults';

import { useServerSearchQuery } from './useServerSearchQuery';

export interface MessageSearch extends PagedList<MessageResult> {
  /** No request is made until the app reconnects. */
  isOffline: boolean;
}

/** Searches the workspace's messages on the server, or only those of `conversationId`. */
export function useMessageSearch(query: string, conversationId?: string): MessageSearch {
  const { api } = useUserServices();
  const workspaceId = useWorkspaceId();
  const isOffline = useIsOffline();
  const { serverQuery, isCurrent } = useServerSearchQuery(query);
  const criteria = { query: serverQuery, conversationId };
  const { pages, isLoading, ...pagingState } = usePagedQuery(
    queryKeys.messageSearch(workspaceId, criteria),
    async (cursor, signal) => {
      const { data } = await api.searchMessages({
        path: { workspaceId },
        query: { ...criteria, cursor },
        signal,
      });
      return data;
    },
    { enabled: serverQuery !== '' && !isOffline, staleTime: 0, keepsPreviousPages: !isOffline },
  );
  const items = useMemo(
    () => (serverQuery === '' ? [] : pages.flatMap(getMessageResults)),
    [pages, serverQuery],
  );
  return { items, isLoading: isLoading || !isCurrent, isOffline, ...pagingState };
}
