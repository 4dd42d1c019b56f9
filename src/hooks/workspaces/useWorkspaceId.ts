import { createContext } from 'react';

import { useRequiredContext } from '@/utils/useRequiredContext';

export const WorkspaceIdContext = createContext<string | null>(null);

/** Returns the id of the open workspace. */
export function useWorkspaceId(): string {
  return useRequiredContext(WorkspaceIdContext, 'WorkspaceIdContext');
}
