import { useUserId } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { getFirstName } from '@/utils/text/names';

/** The returned function gives a member's first name, or "Me". */
export function useShortName(): (userId: string) => string {
  const currentUserId = useUserId();
  const { getDisplayName } = useMembers();
  return (userId) => (userId === currentUserId ? 'Me' : getFirstName(getDisplayName(userId)));
}
