import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MenuSheet } from '@/components/ui/Sheet/MenuSheet';
import type { SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import { MemberRow } from '@/components/workspaces/MemberRow';
import { useOpenDirectChat } from '@/hooks/chats/useOpenDirectChat';
import { useUserId } from '@/hooks/session/useUserServices';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { Conversation } from '@/services/api/generated';
import { isReadOnly } from '@/utils/chats/conversationRules';

import { useStyles } from './MentionSheet.styles';

interface MentionSheetProps extends SheetVisibilityProps {
  userId: string;
  conversation: Conversation;
}

/** A mentioned member's local time, and the ways to reach them. */
export function MentionSheet(props: MentionSheetProps): ReactElement {
  const { userId, conversation, ...visibilityProps } = props;
  const styles = useStyles();
  const isCurrentUser = useUserId() === userId;
  const { isActive } = useMembers().getMember(userId);
  const openDirectChat = useOpenDirectChat();
  const { openTaskComposer } = useTaskComposer();
  const canOpenChat = isActive && !isCurrentUser && !conversation.directUserIds?.includes(userId);
  const sourceConversationId = isReadOnly(conversation) ? undefined : conversation.id;
  return (
    <MenuSheet
      {...visibilityProps}
      header={
        <View style={styles.member}>
          <MemberRow userId={userId} />
        </View>
      }
      items={[
        canOpenChat && {
          label: 'Send a message',
          icon: MessageCircle,
          onPress: () => openDirectChat(userId),
        },
        isActive && {
          label: 'Assign a task',
          icon: SquareCheckBig,
          onPress: () => openTaskComposer({ assigneeId: userId, sourceConversationId }),
        },
      ]}
    />
  );
}
