import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Table from 'lucide-react-native/icons/table';
import Video from 'lucide-react-native/icons/video';
import { useCallback } from 'react';

import { systemEventIcons } from '@/components/messages/systemEventIcons';
import type { IconComponent } from '@/components/ui/Icon';
import { useUserId } from '@/hooks/session/useUserServices';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { Message, MessageQuote } from '@/services/api/generated';
import { hasPhotoType } from '@/utils/attachments/attachmentRules';
import { convertBodyToPlainText } from '@/utils/mentions/messageBody';
import { formatSystemEvent, type ViewerContext } from '@/utils/messages/formatSystemEvent';
import { formatDuration } from '@/utils/time/formatDuration';

interface MessagePreview {
  text: string;
  icon?: IconComponent;
}

function appendDuration(label: string, durationSec: number | undefined): string {
  return durationSec === undefined ? label : `${label} · ${formatDuration(durationSec)}`;
}

function createPreview(message: Message | MessageQuote, viewer: ViewerContext): MessagePreview {
  const { body = '', attachment, doc } = message;
  if (message.deletedAt) {
    return { text: 'Message deleted', icon: Ban };
  }
  switch (message.kind) {
    case 'text':
      return { text: convertBodyToPlainText(body, viewer.getDisplayName) };
    case 'voice':
      return { text: appendDuration('Voice message', attachment?.durationSec), icon: Mic };
    case 'video':
      return { text: appendDuration('Video', attachment?.durationSec), icon: Video };
    case 'file':
      return hasPhotoType(attachment)
        ? { text: 'Photo', icon: Image }
        : { text: attachment?.fileName ?? 'File', icon: FileText };
    case 'whiteboard':
      return { text: doc?.title ?? 'Whiteboard', icon: PenTool };
    case 'sheet':
      return { text: doc?.title ?? 'Sheet', icon: Table };
    case 'system': {
      // A quote has no event, and a task card is the only system message that can be quoted.
      const event = 'systemEvent' in message ? message.systemEvent : undefined;
      return {
        text: event ? formatSystemEvent(event, message.senderId, viewer) : 'Task',
        icon: systemEventIcons[event?.type ?? 'task_card'],
      };
    }
  }
}

/** The returned function describes a message of any kind in one line. */
export function useMessagePreview(): (message: Message | MessageQuote) => MessagePreview {
  const userId = useUserId();
  const { getDisplayName } = useMembers();
  const timeContext = useTimeContext();
  return useCallback(
    (message) => {
      const { text, icon } = createPreview(message, { userId, getDisplayName, timeContext });
      return { text: text.replace(/\s+/g, ' '), icon };
    },
    [userId, getDisplayName, timeContext],
  );
}
