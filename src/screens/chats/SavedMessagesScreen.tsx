import type { ReactElement } from 'react';

import { ListStates } from '@/components/app/ListStates';
import { SavedMessageCard } from '@/components/chats/SavedMessageCard';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useSavedMessages } from '@/hooks/chats/useSavedMessages';
import type { ScreenProps } from '@/navigation/routes';

import { useStyles } from './SavedMessagesScreen.styles';

export function SavedMessagesScreen({ navigation }: ScreenProps<'SavedMessages'>): ReactElement {
  const styles = useStyles();
  const list = useSavedMessages();
  return (
    <Screen
      header={
        <ScreenHeader
          title="Saved messages"
          subtitle="Only you see these"
          onBack={navigation.goBack}
        />
      }
    >
      <ConnectionBanner />
      <ListStates
        list={list}
        skeleton={<SkeletonList variant="cards" rowCount={4} avatarSize={40} />}
        emptyState={
          <EmptyState
            illustration="saved"
            title="Nothing saved yet"
            description="Hold a message and choose Save to find it again here."
          >
            <Button label="Go to chats" variant="secondary" onPress={navigation.goBack} />
          </EmptyState>
        }
      >
        <List
          variant="cards"
          data={list.items}
          keyExtractor={(result) => result.message.id}
          renderItem={({ item }) => <SavedMessageCard result={item} />}
          contentContainerStyle={styles.content}
          paging={list}
          onRefresh={list.refresh}
        />
      </ListStates>
    </Screen>
  );
}
