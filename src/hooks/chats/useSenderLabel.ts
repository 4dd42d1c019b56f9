import { useUserId } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { getFirstName } from '@/utils/text/names';

/** The returned function gives "You" or the sender's first name. */
export function useSenderLabel(): (senderId: string) => string {
  const userId = useUserId();
  const { getDisplayName } = useMembers();
  return (senderId) => (senderId === userId ? 'You' : getFirstName(getDisplayName(senderId)));
}
