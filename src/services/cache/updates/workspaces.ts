import type { Member, Profile, Workspace, WorkspaceDirectory } from '@/services/api/generated';
import { selectNewerVersion } from '@/utils/sorting/compare';

import type { CacheContext } from '../CacheContext';
import { queryKeys } from '../queryKeys';
import { refreshQueries } from '../refreshQueries';
import { applyWorkspaceRemoval } from './removals';

export type MembersById = Record<string, Member>;

export function storeMembers(cache: CacheContext, workspaceId: string, members: Member[]): void {
  cache.queryClient.setQueryData<MembersById>(queryKeys.members(workspaceId), (current) => {
    const membersById = { ...current };
    for (const member of members) {
      membersById[member.userId] = selectNewerVersion(membersById[member.userId], member);
    }
    return membersById;
  });
}

/** One member must not start a directory, which would then count as completely loaded. */
export function applyMemberChange(cache: CacheContext, member: Member): void {
  const queryKey = queryKeys.members(member.workspaceId);
  if (cache.queryClient.getQueryData(queryKey)) {
    storeMembers(cache, member.workspaceId, [member]);
  } else {
    void refreshQueries(cache.queryClient, queryKey);
  }
}

export function storeProfile({ queryClient }: CacheContext, profile: Profile): void {
  queryClient.setQueryData<Profile>(queryKeys.profile, (current) =>
    selectNewerVersion(current, profile),
  );
}

/** Adds or replaces one workspace of the directory. */
export function storeWorkspace({ queryClient }: CacheContext, workspace: Workspace): void {
  // A directory that was requested before the user joined would look like a removal.
  void refreshQueries(queryClient, queryKeys.workspaces);
  queryClient.setQueryData<WorkspaceDirectory>(queryKeys.workspaces, (directory) => {
    if (!directory) {
      return undefined;
    }
    const workspacesById = new Map(directory.workspaces.map((other) => [other.id, other]));
    return { ...directory, workspaces: [...workspacesById.set(workspace.id, workspace).values()] };
  });
}

/** Also purges the workspaces from which the user was removed while the app was offline. */
export function storeWorkspaces(cache: CacheContext, directory: WorkspaceDirectory): void {
  const previous = cache.queryClient.getQueryData<WorkspaceDirectory>(queryKeys.workspaces);
  cache.queryClient.setQueryData(queryKeys.workspaces, directory);
  for (const { id } of previous?.workspaces ?? []) {
    if (!directory.workspaces.some((workspace) => workspace.id === id)) {
      applyWorkspaceRemoval(cache, id);
    }
  }
}

export function applyWorkspaceChange({ queryClient }: CacheContext, workspaceId: string): void {
  void refreshQueries(queryClient, queryKeys.workspaces);
  void refreshQueries(queryClient, queryKeys.invitations(workspaceId));
}
