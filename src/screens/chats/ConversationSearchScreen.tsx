import { useState, type ReactElement } from 'react';

import { ConversationSearchResults } from '@/components/chats/ConversationSearchResults';
import { ConversationUnavailableState } from '@/components/chats/ConversationUnavailableState';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { KeyboardAvoidingScreen } from '@/components/ui/KeyboardAvoidingScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { useConversation, useConversationRequest } from '@/hooks/chats/useConversation';
import type { ScreenProps } from '@/navigation/routes';

export function ConversationSearchScreen({
  navigation,
  route,
}: ScreenProps<'ConversationSearch'>): ReactElement {
  const { conversationId } = route.params;
  const conversation = useConversation(conversationId);
  const request = useConversationRequest(conversationId);
  const [query, setQuery] = useState('');

  function renderContent(): ReactElement {
    if (!conversation) {
      return <ConversationUnavailableState request={request} />;
    }
    if (query.trim() === '') {
      return (
        <EmptyState
          illustration="search"
          title="Find a message"
          description="Type a word that you remember. Capitals and accents don’t matter."
        />
      );
    }
    return <ConversationSearchResults conversationId={conversationId} query={query} />;
  }

  return (
    <KeyboardAvoidingScreen
      background="surface"
      header={
        <ScreenHeader onBack={navigation.goBack}>
          <SearchField autoFocus label="Search this chat" value={query} onChangeText={setQuery} />
        </ScreenHeader>
      }
    >
      <ConnectionBanner />
      {renderContent()}
    </KeyboardAvoidingScreen>
  );
}
