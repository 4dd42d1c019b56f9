import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Copy from 'lucide-react-native/icons/copy';
import Forward from 'lucide-react-native/icons/forward';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Reply from 'lucide-react-native/icons/reply';
import Share2 from 'lucide-react-native/icons/share-2';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';

import type { MenuItem } from '@/components/ui/Sheet/MenuSheet';
import { useFileActions } from '@/hooks/attachments/useFileActions';
import { useConversationSummary } from '@/hooks/chats/useConversation';
import { useComposerActions } from '@/hooks/composer/useComposerActions';
import { useUserId } from '@/hooks/session/useUserServices';
import { useCopyText } from '@/hooks/useCopyText';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { Conversation } from '@/services/api/generated';
import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';
import { isReadOnly } from '@/utils/chats/conversationRules';
import { convertBodyToPlainText } from '@/utils/mentions/messageBody';
import { getAllowedActions } from '@/utils/messages/messageRules';

import { useMakeTask } from './useMakeTask';
import { useMessageCommands } from './useMessageCommands';
import { useMessageInteractions } from './useMessageInteractions';

export function useMessageMenuItems(
  message: DisplayedMessage,
  conversation: Conversation,
): (MenuItem | false)[] {
  const userId = useUserId();
  const copyText = useCopyText();
  const { getDisplayName } = useMembers();
  const { openSheet } = useMessageInteractions();
  const { startReply, startEdit } = useComposerActions(conversation.id);
  const { togglePin, setSaved } = useMessageCommands(message);
  const makeTask = useMakeTask(conversation);
  const { shareFile } = useFileActions();
  const { id, attachment } = message;
  const isSaved = useConversationSummary(conversation.id)?.savedMessageIds.includes(id);
  const isPinned = conversation.pinnedMessage?.id === id;
  const allowed = getAllowedActions(message, { userId, isReadOnly: isReadOnly(conversation) });
  const text = convertBodyToPlainText(message.body ?? '', getDisplayName);

  return [
    allowed.makeTask && {
      label: 'Make task',
      icon: SquareCheckBig,
      isPrimary: true,
      onPress: () => makeTask(text),
    },
    allowed.reply && { label: 'Reply', icon: Reply, onPress: () => startReply(message) },
    allowed.edit && { label: 'Edit', icon: Pencil, onPress: () => startEdit(message) },
    allowed.copy && { label: 'Copy', icon: Copy, onPress: () => copyText(text) },
    allowed.forward && { label: 'Forward', icon: Forward, onPress: () => openSheet('forward', id) },
    attachment !== undefined && {
      label: 'Share',
      icon: Share2,
      onPress: () => shareFile({ ...message, attachment }),
    },
    allowed.pin && {
      label: isPinned ? 'Unpin' : 'Pin',
      icon: isPinned ? PinOff : Pin,
      onPress: () => togglePin(conversation.pinnedMessage),
    },
    allowed.save && {
      label: isSaved ? 'Remove from saved' : 'Save',
      icon: isSaved ? BookmarkX : Bookmark,
      onPress: () => setSaved(!isSaved),
    },
    allowed.showReactions && {
      label: 'Who reacted',
      icon: Users,
      onPress: () => openSheet('reactions', id),
    },
    allowed.showInfo && { label: 'Message info', icon: Info, onPress: () => openSheet('info', id) },
    allowed.delete && {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => openSheet('delete', id),
    },
  ];
}
