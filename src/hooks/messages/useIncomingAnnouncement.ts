import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useUserId } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { Message } from '@/services/api/generated';

import { useIsOnScreen } from './useIsOnScreen';
import { useMessagePreview } from './useMessagePreview';

/** Has the screen reader speak another person's message that arrived in the open conversation. */
export function useIncomingAnnouncement(message: Message | undefined): void {
  const userId = useUserId();
  const { getDisplayName } = useMembers();
  const getPreview = useMessagePreview();
  const isIncoming = useIsOnScreen() && message !== undefined && message.senderId !== userId;
  useAnnouncement(
    isIncoming ? `${getDisplayName(message.senderId)}: ${getPreview(message).text}` : undefined,
  );
}
