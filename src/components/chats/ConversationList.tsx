import { useState, type ReactElement, type ReactNode } from 'react';

import { ListStates } from '@/components/app/ListStates';
import { List } from '@/components/ui/List';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { PagedList } from '@/hooks/cache/usePagedQuery';
import { usePrefetchConversations } from '@/hooks/chats/usePrefetchConversations';
import type { ConversationSummary } from '@/services/api/generated';

import { ConversationMenuSheet } from './ConversationMenuSheet';
import { conversationAvatarSize } from './ConversationRow.styles';
import { SwipeableConversationRow } from './SwipeableConversationRow';

interface ConversationListProps {
  list: PagedList<ConversationSummary>;
  emptyState: ReactNode;
  header?: ReactElement;
  hasFloatingButton?: boolean;
}

export function ConversationList({
  list,
  emptyState,
  header,
  hasFloatingButton,
}: ConversationListProps): ReactElement {
  const [menuConversationId, setMenuConversationId] = useState<string>();
  usePrefetchConversations(list.items);
  return (
    <>
      <ListStates
        list={list}
        skeleton={<SkeletonList rowCount={8} avatarSize={conversationAvatarSize} />}
        emptyState={emptyState}
      >
        <List
          data={list.items}
          keyExtractor={(summary) => summary.conversationId}
          renderItem={({ item }) => (
            <SwipeableConversationRow
              conversationId={item.conversationId}
              onOpenMenu={setMenuConversationId}
            />
          )}
          ListHeaderComponent={header}
          hasFloatingButton={hasFloatingButton}
          keyboardDismissMode="on-drag"
          paging={list}
          onRefresh={list.refresh}
        />
      </ListStates>
      {menuConversationId && (
        <ConversationMenuSheet
          conversationId={menuConversationId}
          onClose={() => setMenuConversationId(undefined)}
        />
      )}
    </>
  );
}
