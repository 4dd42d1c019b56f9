import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useUserServices } from '@/hooks/session/useUserServices';
import { fetchAllPages } from '@/services/api/fetchAllPages';
import type { Member } from '@/services/api/generated';
import { applyServerEvent } from '@/services/cache/applyServerEvent';
import type { CacheContext } from '@/services/cache/CacheContext';
import { queryKeys } from '@/services/cache/queryKeys';
import type { MembersById } from '@/services/cache/updates/workspaces';

import type { MemberDirectory } from './useMembers';

/** The contract's `MemberChecksum`. `updatedAt` only increases, so every missed change alters it. */
function computeChecksum(members: Member[]): number {
  return members.reduce((sum, { updatedAt }) => sum + (Date.parse(updatedAt) % 2 ** 32), 0);
}

/** Loads the pages only if the cached members, which events keep current, differ from the server's. */
async function fetchMembers(
  cache: CacheContext,
  workspaceId: string,
  signal: AbortSignal,
): Promise<MembersById> {
  const request = { path: { workspaceId }, signal };
  const getCachedMembers = (): MembersById =>
    cache.queryClient.getQueryData(queryKeys.members(workspaceId)) ?? {};

  if (Object.keys(getCachedMembers()).length > 0) {
    const { data } = await cache.api.getMemberChecksum(request);
    if (data.checksum === computeChecksum(Object.values(getCachedMembers()))) {
      return getCachedMembers();
    }
  }
  const pages = await fetchAllPages((query) => cache.api.listMembers({ ...request, query }));
  const members = pages.flatMap((page) => page.members);
  applyServerEvent(cache, { type: 'members:loaded', payload: { workspaceId, members } });
  return getCachedMembers();
}

function createDirectory(
  workspaceId: string,
  loadedMembers?: MembersById,
): Omit<MemberDirectory, 'error' | 'retry'> {
  const members = Object.values(loadedMembers ?? {}).map((member) =>
    member.displayName ? member : { ...member, displayName: 'Deleted user' },
  );
  const membersById = new Map(members.map((member) => [member.userId, member]));
  const collator = new Intl.Collator();

  function getMember(userId: string): Member {
    return (
      membersById.get(userId) ?? {
        userId,
        workspaceId,
        displayName: 'Teammate',
        timezone: 'UTC',
        role: 'member',
        isActive: false,
        updatedAt: '',
      }
    );
  }

  return {
    activeMembers: members
      .filter((member) => member.isActive)
      .sort((first, second) => collator.compare(first.displayName, second.displayName)),
    getMember,
    getDisplayName: (userId) => getMember(userId).displayName,
    isLoading: !loadedMembers,
  };
}

/** Loads every member of a workspace. Components read the result through `useMembers`. */
export function useMemberDirectoryQuery(workspaceId: string): MemberDirectory {
  const services = useUserServices();
  const {
    data,
    error: requestError,
    refetch,
  } = useQuery({
    queryKey: queryKeys.members(workspaceId),
    queryFn: ({ signal }) => fetchMembers(services, workspaceId, signal),
    // An event for a workspace that is not open clears the invalidation that catch-up has set.
    refetchOnMount: 'always',
  });
  const error = data ? null : requestError;
  return useMemo(
    () => ({ ...createDirectory(workspaceId, data), error, retry: () => void refetch() }),
    [workspaceId, data, error, refetch],
  );
}
