import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStackNavigation } from '@/navigation/routes';

import { ArchiveLinkRow } from './ArchiveLinkRow';
import type { ChatFilter } from './ChatFilterChips';

interface ChatListEmptyStateProps {
  filter: ChatFilter;
  archivedCount: number;
  onShowAll: () => void;
}

export function ChatListEmptyState({
  filter,
  archivedCount,
  onShowAll,
}: ChatListEmptyStateProps): ReactElement {
  const navigation = useStackNavigation();
  switch (filter) {
    case 'all':
      return (
        <>
          {archivedCount > 0 && <ArchiveLinkRow archivedCount={archivedCount} />}
          <EmptyState
            illustration="chats"
            title={archivedCount > 0 ? 'All your chats are archived' : 'No chats yet'}
            description="Message a teammate, or bring a few together in a group."
          >
            <Button
              label="Start a chat"
              icon={MessageCirclePlus}
              onPress={() => navigation.navigate('StartChat')}
            />
          </EmptyState>
        </>
      );
    case 'unread':
      return (
        <EmptyState
          illustration="chats"
          title="You’re all caught up"
          description="Chats with new messages appear here."
        >
          <Button label="Show all chats" variant="secondary" onPress={onShowAll} />
        </EmptyState>
      );
    case 'groups':
      return (
        <EmptyState
          illustration="chats"
          title="No groups here"
          description="A group is you and two or more teammates."
        >
          <Button
            label="Create a group"
            icon={Users}
            onPress={() => navigation.navigate('CreateGroup')}
          />
        </EmptyState>
      );
  }
}
