import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { useConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useOpenMessage } from '@/hooks/chats/useOpenMessage';
import { useMessageCommands } from '@/hooks/messages/useMessageCommands';
import { useMessagePreview } from '@/hooks/messages/useMessagePreview';
import { useUserId } from '@/hooks/session/useUserServices';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { MessageResult } from '@/utils/chats/messageResults';
import { getFirstName } from '@/utils/text/names';
import { formatChatListTime } from '@/utils/time/formatChatListTime';

import { useStyles } from './SavedMessageCard.styles';

export function SavedMessageCard({ result }: { result: MessageResult }): ReactElement {
  const { message, conversation } = result;
  const styles = useStyles();
  const { getDisplayName } = useMembers();
  const openMessage = useOpenMessage();
  const { setSaved } = useMessageCommands(message);
  const senderName = useUserId() === message.senderId ? 'You' : getDisplayName(message.senderId);
  const title = useConversationTitle()(conversation);
  const source = conversation.kind === 'direct' ? `Chat with ${getFirstName(title)}` : title;
  const time = formatChatListTime(message.createdAt, useTimeContext());
  const { icon, text } = useMessagePreview()(message);
  return (
    <View>
      <Card onPress={() => openMessage(result)} style={styles.card}>
        <View style={styles.header}>
          <MemberAvatar userId={message.senderId} />
          <View style={styles.labels}>
            <Text weight="semibold" numberOfLines={1}>
              {senderName}
            </Text>
            <Text variant="footnote" color="textSecondary" numberOfLines={2}>
              {`${time} · ${source}`}
            </Text>
          </View>
        </View>
        <View style={styles.content}>
          {icon && <Icon icon={icon} color="primaryText" />}
          <Text numberOfLines={6} style={styles.text}>
            {text}
          </Text>
        </View>
      </Card>
      <IconButton
        icon={BookmarkX}
        label="Remove from saved"
        iconSize="md"
        color="primaryText"
        onPress={() => setSaved(false)}
        style={styles.removeButton}
      />
    </View>
  );
}
