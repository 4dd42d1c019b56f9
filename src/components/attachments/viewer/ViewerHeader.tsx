import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useFileActions } from '@/hooks/attachments/useFileActions';
import { useConversation } from '@/hooks/chats/useConversation';
import { useOpenMessage } from '@/hooks/chats/useOpenMessage';
import { useSenderLabel } from '@/hooks/chats/useSenderLabel';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useStackNavigation } from '@/navigation/routes';
import type { AttachmentMessage } from '@/utils/attachments/attachmentRules';
import { formatDateTime } from '@/utils/time/formatDate';

import { DownloadSwitch } from '../DownloadSwitch';

interface ViewerHeaderProps {
  message: AttachmentMessage;
  isRemoved: boolean;
  /** For example "2 of 5". */
  positionLabel?: string;
}

export function ViewerHeader({
  message,
  isRemoved,
  positionLabel,
}: ViewerHeaderProps): ReactElement {
  const navigation = useStackNavigation();
  const conversation = useConversation(message.conversationId);
  const openMessage = useOpenMessage();
  const { shareFile } = useFileActions();
  const senderLabel = useSenderLabel()(message.senderId);
  const timeLabel = formatDateTime(message.createdAt, useTimeContext());
  return (
    <ScreenHeader
      title={senderLabel}
      subtitle={positionLabel ? `${positionLabel} · ${timeLabel}` : timeLabel}
      hasDivider={false}
      onBack={navigation.goBack}
      trailing={
        !isRemoved && (
          <>
            {conversation && (
              <IconButton
                icon={MessageCircle}
                label="Show in chat"
                onPress={() => openMessage({ message, conversation })}
              />
            )}
            <DownloadSwitch message={message}>
              <IconButton icon={Share2} label="Share" onPress={() => shareFile(message)} />
            </DownloadSwitch>
          </>
        )
      }
    />
  );
}
