import { useEffect } from 'react';

import { useTable } from '@/hooks/cache/useTable';
import { useUserServices } from '@/hooks/session/useUserServices';
import { queryKeys } from '@/services/cache/queryKeys';
import { createSyncQuery } from '@/services/realtime/syncConversation';
import type { MessageHistory } from '@/services/cache/messageHistory';

const prefetchCount = 10;

/** Loads the messages behind the first rows of a list, so that they open at once and offline. */
export function usePrefetchConversations(rows: { conversationId: string }[]): void {
  const services = useUserServices();
  const summaries = useTable('summaries');

  useEffect(() => {
    const { queryClient, connection } = services;
    if (connection.getState().status === 'offline') {
      return;
    }
    for (const { conversationId } of rows.slice(0, prefetchCount)) {
      const lastMessageAt = summaries.rows[conversationId]?.value.confirmed.lastMessageAt;
      const history = queryClient.getQueryData<MessageHistory>(queryKeys.history(conversationId));
      if (lastMessageAt && lastMessageAt > (history?.syncedAt ?? '')) {
        void queryClient.prefetchQuery({
          ...createSyncQuery(services, conversationId),
          staleTime: 0,
        });
      }
    }
  }, [rows, summaries, services]);
}
