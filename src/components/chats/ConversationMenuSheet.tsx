import CheckCheck from 'lucide-react-native/icons/check-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MenuSheet } from '@/components/ui/Sheet/MenuSheet';
import { Text } from '@/components/ui/Text';
import { useConversation, useConversationSummary } from '@/hooks/chats/useConversation';
import { useConversationMenuItems } from '@/hooks/chats/useConversationMenuItems';
import { useConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useMarkChatRead } from '@/hooks/chats/useMarkChatRead';
import { useStackNavigation } from '@/navigation/routes';
import { getInfoTitle } from '@/utils/chats/getInfoTitle';

import { ConversationAvatar } from './ConversationAvatar';
import { useStyles } from './ConversationMenuSheet.styles';

interface ConversationMenuSheetProps {
  conversationId: string;
  onClose: () => void;
}

/** The menu of a row in the chat list. It is open while mounted. */
export function ConversationMenuSheet({
  conversationId,
  onClose,
}: ConversationMenuSheetProps): ReactElement | null {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const conversation = useConversation(conversationId);
  const summary = useConversationSummary(conversationId);
  const getTitle = useConversationTitle();
  const settingItems = useConversationMenuItems(conversationId);
  const markChatRead = useMarkChatRead(conversationId);
  if (!conversation || !summary) {
    return null;
  }
  return (
    <MenuSheet
      isOpen
      onClose={onClose}
      header={
        <View style={styles.header}>
          <ConversationAvatar conversation={conversation} />
          <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
            {getTitle(conversation)}
          </Text>
        </View>
      }
      items={[
        summary.unreadCount > 0 && {
          label: 'Mark as read',
          icon: CheckCheck,
          onPress: markChatRead,
        },
        ...settingItems,
        {
          label: getInfoTitle(conversation),
          icon: Info,
          onPress: () => navigation.navigate('ConversationInfo', { conversationId }),
        },
      ]}
    />
  );
}
