import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { useState, type ReactElement } from 'react';

import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { MenuSheet } from '@/components/ui/Sheet/MenuSheet';
import { useConversationMenuItems } from '@/hooks/chats/useConversationMenuItems';
import { useConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useTypingLabel } from '@/hooks/chats/useTypingLabel';
import { useMakeTask } from '@/hooks/messages/useMakeTask';
import { useUserId } from '@/hooks/session/useUserServices';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { useStackNavigation } from '@/navigation/routes';
import type { Conversation } from '@/services/api/generated';
import { getPartnerId, isReadOnly } from '@/utils/chats/conversationRules';
import { getInfoTitle } from '@/utils/chats/getInfoTitle';
import { formatCount } from '@/utils/text/formatCount';
import { formatLocalTime } from '@/utils/time/formatTime';

function useSubtitle(conversation: Conversation): string | undefined {
  const partnerId = getPartnerId(conversation, useUserId());
  const { getMember, isLoading } = useMembers();
  const timeContext = useTimeContext();
  if (!partnerId) {
    return formatCount(conversation.participants.length, 'member');
  }
  if (isReadOnly(conversation)) {
    return 'Left the workspace';
  }
  return isLoading ? undefined : formatLocalTime(getMember(partnerId).timezone, timeContext);
}

export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactElement {
  const conversationId = conversation.id;
  const navigation = useStackNavigation();
  const title = useConversationTitle()(conversation);
  const subtitle = useSubtitle(conversation);
  const typingLabel = useTypingLabel(conversation);
  const settingItems = useConversationMenuItems(conversationId);
  const makeTask = useMakeTask(conversation);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openInfo(): void {
    navigation.navigate('ConversationInfo', { conversationId });
  }

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={typingLabel || subtitle}
        subtitleColor={typingLabel ? 'primaryText' : undefined}
        leading={<ConversationAvatar conversation={conversation} size={40} />}
        onBack={navigation.goBack}
        onTitlePress={openInfo}
        trailing={
          <>
            <IconButton
              icon={Search}
              label="Search this chat"
              onPress={() => navigation.navigate('ConversationSearch', { conversationId })}
            />
            <IconButton
              icon={EllipsisVertical}
              label="Chat options"
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          !isReadOnly(conversation) && {
            label: 'Make task',
            icon: SquareCheckBig,
            isPrimary: true,
            onPress: () => makeTask(),
          },
          { label: getInfoTitle(conversation), icon: Info, onPress: openInfo },
          ...settingItems,
        ]}
      />
    </>
  );
}
