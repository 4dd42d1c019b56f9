import type { ReactElement } from 'react';

import { ConversationUnavailableState } from '@/components/chats/ConversationUnavailableState';
import { ConversationHeader } from '@/components/messages/ConversationHeader';
import { ConversationView } from '@/components/messages/ConversationView';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useConversation, useConversationRequest } from '@/hooks/chats/useConversation';
import type { ScreenProps } from '@/navigation/routes';

export function ConversationScreen({
  route,
  navigation,
}: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId, messageId } = route.params;
  const conversation = useConversation(conversationId);
  const request = useConversationRequest(conversationId);
  const header = conversation ? (
    <ConversationHeader conversation={conversation} />
  ) : (
    <ScreenHeader title="Chat" onBack={navigation.goBack} />
  );

  if (request.isDenied && !conversation) {
    return (
      <Screen header={header}>
        <ConnectionBanner />
        <ConversationUnavailableState request={request} />
      </Screen>
    );
  }
  return (
    <Screen header={header} edges={['top']} background="wallpaper">
      <ConversationView conversationId={conversationId} targetMessageId={messageId} />
    </Screen>
  );
}
