import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import {
  createPagedQuery,
  usePagedQuery,
  type PagedList,
  type PageFetcher,
} from '@/hooks/cache/usePagedQuery';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import type { Task, TaskFilter } from '@/services/api/generated';
import type { CacheContext } from '@/services/cache/CacheContext';
import type { ListPage } from '@/services/cache/listPages';
import { loadTaskPage } from '@/services/cache/loadListPage';
import { queryKeys } from '@/services/cache/queryKeys';
import { getTaskComparator, matchesTaskFilter, taskFilters } from '@/utils/tasks/taskFilters';

import { useListedTasks, type TaskSelection } from './useListedTasks';

export function createTaskPageFetcher(
  cache: CacheContext,
  workspaceId: string,
  criteria: { filter: TaskFilter } | { query: string },
): PageFetcher<ListPage> {
  return (cursor, signal) =>
    loadTaskPage(
      cache,
      cache.api.listTasks({ path: { workspaceId }, query: { ...criteria, cursor }, signal }),
    );
}

/** The tasks in `retainedIds` stay in the list after they stop matching `filter`. */
export function useTaskList(filter: TaskFilter, retainedIds?: string[]): PagedList<Task> {
  const services = useUserServices();
  const { userId } = services;
  const workspaceId = useWorkspaceId();
  const { pages, ...pagingState } = usePagedQuery(
    queryKeys.taskList(workspaceId, filter),
    createTaskPageFetcher(services, workspaceId, { filter }),
  );
  const selection = useMemo<TaskSelection>(
    () => ({
      pages,
      extraIds: retainedIds,
      isListed: (task) => retainedIds?.includes(task.id) || matchesTaskFilter(task, filter, userId),
      compare: getTaskComparator(filter),
    }),
    [pages, retainedIds, filter, userId],
  );
  return { items: useListedTasks(selection), ...pagingState };
}

/** Loads every filter on each connection, so that a switch shows its tasks at once and offline. */
export function usePrefetchTaskLists(): void {
  const services = useUserServices();
  const workspaceId = useWorkspaceId();
  const isConnected = useStore(services.connection, ({ status }) => status === 'connected');

  useEffect(() => {
    if (!isConnected) {
      return;
    }
    for (const filter of taskFilters) {
      const query = createPagedQuery(
        queryKeys.taskList(workspaceId, filter),
        createTaskPageFetcher(services, workspaceId, { filter }),
      );
      void services.queryClient.prefetchInfiniteQuery({ ...query, staleTime: 0 });
    }
  }, [isConnected, services, workspaceId]);
}
