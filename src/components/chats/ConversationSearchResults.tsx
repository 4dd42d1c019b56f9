import type { ReactElement } from 'react';

import { List } from '@/components/ui/List';
import { useScrollResetRef } from '@/components/ui/useScrollResetRef';
import { useMessageSearch } from '@/hooks/chats/useMessageSearch';
import type { MessageResult } from '@/utils/chats/messageResults';

import { MessageResultRow } from './MessageResultRow';
import { MessageSearchEmptyState } from './MessageSearchStates';

interface ConversationSearchResultsProps {
  conversationId: string;
  query: string;
}

/** The messages of one conversation that match `query`. */
export function ConversationSearchResults({
  conversationId,
  query,
}: ConversationSearchResultsProps): ReactElement {
  const listRef = useScrollResetRef<MessageResult>(query);
  const search = useMessageSearch(query, conversationId);

  if (search.items.length === 0) {
    return <MessageSearchEmptyState search={search} />;
  }
  return (
    <List
      ref={listRef}
      data={search.items}
      keyExtractor={(result) => result.message.id}
      renderItem={({ item }) => <MessageResultRow result={item} query={query} subject="sender" />}
      paging={search}
    />
  );
}
