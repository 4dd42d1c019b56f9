import type { ReactElement } from 'react';

import { ConversationUnavailableState } from '@/components/chats/ConversationUnavailableState';
import { DirectChatInfo } from '@/components/chats/info/DirectChatInfo';
import { GroupInfo } from '@/components/chats/info/GroupInfo';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useConversation, useConversationRequest } from '@/hooks/chats/useConversation';
import { useUserId } from '@/hooks/session/useUserServices';
import type { ScreenProps } from '@/navigation/routes';
import { getPartnerId } from '@/utils/chats/conversationRules';
import { getInfoTitle } from '@/utils/chats/getInfoTitle';

export function ConversationInfoScreen({
  navigation,
  route,
}: ScreenProps<'ConversationInfo'>): ReactElement {
  const { conversationId } = route.params;
  const userId = useUserId();
  const conversation = useConversation(conversationId);
  const request = useConversationRequest(conversationId);
  const title = getInfoTitle(conversation);

  function renderContent(): ReactElement {
    if (!conversation) {
      return <ConversationUnavailableState request={request} />;
    }
    const partnerId = getPartnerId(conversation, userId);
    return partnerId ? (
      <DirectChatInfo conversation={conversation} partnerId={partnerId} />
    ) : (
      <GroupInfo group={conversation} />
    );
  }

  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <ConnectionBanner />
      {renderContent()}
    </Screen>
  );
}
