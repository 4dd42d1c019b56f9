import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { ConversationList } from '@/components/chats/ConversationList';
import { ListNotice } from '@/components/chats/ListNotice';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useChatList } from '@/hooks/chats/useChatList';
import type { ScreenProps } from '@/navigation/routes';

export function ChatArchiveScreen({ navigation }: ScreenProps<'ChatArchive'>): ReactElement {
  const list = useChatList('archived');
  return (
    <Screen
      background="surface"
      header={<ScreenHeader title="Archived chats" onBack={navigation.goBack} />}
    >
      <ConnectionBanner />
      <ConversationList
        list={list}
        header={
          <ListNotice
            icon={Info}
            text="A new message brings a chat back to your list. Muted chats stay here."
          />
        }
        emptyState={
          <EmptyState
            illustration="archive"
            title="No archived chats"
            description="Swipe a chat to the left to keep it here until someone writes again."
          >
            <Button label="Go to chats" variant="secondary" onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
