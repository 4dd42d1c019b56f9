import { useStackNavigation } from '@/navigation/routes';
import type { Message } from '@/services/api/generated';
import {
  hasAttachment,
  hasPhotoType,
  type AttachmentMessage,
} from '@/utils/attachments/attachmentRules';

/** The returned function shows a video, or a photo among the other photos in `siblings`. */
export function useOpenMedia(): (message: AttachmentMessage, siblings: Message[]) => void {
  const navigation = useStackNavigation();
  return (message, siblings) => {
    if (message.kind === 'video') {
      navigation.navigate('VideoViewer', { message });
      return;
    }
    const messages = siblings
      .filter(hasAttachment)
      .filter(({ attachment }) => hasPhotoType(attachment));
    const initialIndex = messages.findIndex(({ id }) => id === message.id);
    navigation.navigate(
      'PhotoViewer',
      initialIndex < 0 ? { messages: [message], initialIndex: 0 } : { messages, initialIndex },
    );
  };
}
