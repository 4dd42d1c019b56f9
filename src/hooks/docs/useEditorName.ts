import { useUserId } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { Doc } from '@/services/api/generated';
import { getFirstName } from '@/utils/text/names';

/** The returned function gives the words that follow "Edited by". */
export function useEditorName(): (doc: Doc) => string {
  const userId = useUserId();
  const { getDisplayName } = useMembers();
  return ({ updatedBy }) =>
    updatedBy === userId ? 'you' : getFirstName(getDisplayName(updatedBy));
}
