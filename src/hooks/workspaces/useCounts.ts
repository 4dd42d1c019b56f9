import { useQuery } from '@tanstack/react-query';

import { useTable } from '@/hooks/cache/useTable';
import { useOutboxEntries } from '@/hooks/outbox/useOutboxEntries';
import { useUserServices } from '@/hooks/session/useUserServices';
import type { Counts } from '@/services/api/generated';
import { queryKeys } from '@/services/cache/queryKeys';
import { getDisplayedCounts } from '@/services/outbox/pending/pendingCounts';

import { useWorkspaceId } from './useWorkspaceId';

export function useCounts(): Counts | undefined {
  const { api, userId } = useUserServices();
  const workspaceId = useWorkspaceId();
  const entries = useOutboxEntries();
  const tasks = useTable('tasks');
  const summaries = useTable('summaries');
  const feedItems = useTable('feedItems');
  const { data } = useQuery({
    queryKey: queryKeys.counts(workspaceId),
    queryFn: async ({ signal }) => (await api.getCounts({ path: { workspaceId }, signal })).data,
  });
  return (
    data && getDisplayedCounts(data, { userId, workspaceId, entries, tasks, summaries, feedItems })
  );
}
