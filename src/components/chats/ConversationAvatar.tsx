import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { useUserId } from '@/hooks/session/useUserServices';
import type { Conversation } from '@/services/api/generated';
import { getPartnerId } from '@/utils/chats/conversationRules';

interface ConversationAvatarProps {
  conversation: Conversation;
  size?: number;
}

export function ConversationAvatar({ conversation, size }: ConversationAvatarProps): ReactElement {
  const partnerId = getPartnerId(conversation, useUserId());
  if (partnerId) {
    return <MemberAvatar userId={partnerId} size={size} />;
  }
  const icon = conversation.kind === 'task' ? SquareCheckBig : Users;
  return <Avatar id={conversation.id} icon={icon} size={size} />;
}
