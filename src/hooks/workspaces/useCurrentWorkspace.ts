import { useStore } from 'zustand';

import { useUserServices } from '@/hooks/session/useUserServices';
import type { Workspace } from '@/services/api/generated';

import { useWorkspaceDirectory } from './useWorkspaceDirectory';

/** Returns the workspace that was opened last, while the user is still a member of it. */
export function useCurrentWorkspace(): Workspace | undefined {
  const workspaceId = useStore(useUserServices().preferences, (state) => state.workspaceId);
  return useWorkspaceDirectory().data?.workspaces.find(({ id }) => id === workspaceId);
}
