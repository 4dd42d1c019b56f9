import { useMemo } from 'react';

import { usePagedQuery, type PagedList } from '@/hooks/cache/usePagedQuery';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useListedTasks, type TaskSelection } from '@/hooks/tasks/useListedTasks';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import type { Task } from '@/services/api/generated';
import { loadTaskPage } from '@/services/cache/loadListPage';
import { queryKeys } from '@/services/cache/queryKeys';
import { compareByLastChange } from '@/utils/tasks/taskFilters';

/** Returns the tasks that the user and `partnerId` assigned to each other. */
export function useSharedTasks(partnerId: string): PagedList<Task> {
  const services = useUserServices();
  const { api, userId } = services;
  const workspaceId = useWorkspaceId();
  const { pages, ...pagingState } = usePagedQuery(
    queryKeys.sharedTasks(workspaceId, partnerId),
    (cursor, signal) =>
      loadTaskPage(
        services,
        api.listSharedTasks({
          path: { workspaceId, userId: partnerId },
          query: { cursor },
          signal,
        }),
      ),
  );
  const selection = useMemo<TaskSelection>(
    () => ({
      pages,
      isListed: ({ creatorId, assigneeId }) =>
        (creatorId === userId && assigneeId === partnerId) ||
        (creatorId === partnerId && assigneeId === userId),
      compare: compareByLastChange,
    }),
    [pages, userId, partnerId],
  );
  return { items: useListedTasks(selection), ...pagingState };
}
