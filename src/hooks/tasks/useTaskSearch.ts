import { useMemo } from 'react';

import { usePagedQuery, type PagedList } from '@/hooks/cache/usePagedQuery';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import type { Task } from '@/services/api/generated';
import { queryKeys } from '@/services/cache/queryKeys';
import { compareByLastChange, matchesTaskQuery } from '@/utils/tasks/taskFilters';

import { useListedTasks, type TaskSelection } from './useListedTasks';
import { createTaskPageFetcher } from './useTaskList';

/**
 * Searches the user's tasks in every status. Cached matches are returned at once; the server's
 * follow once `query` has stopped changing.
 */
export function useTaskSearch(query: string): PagedList<Task> {
  const services = useUserServices();
  const workspaceId = useWorkspaceId();
  const debouncedQuery = useDebouncedValue(query);
  const { pages, ...pagingState } = usePagedQuery(
    queryKeys.taskSearch(workspaceId, query),
    createTaskPageFetcher(services, workspaceId, { query }),
    { enabled: query === debouncedQuery },
  );
  const selection = useMemo<TaskSelection>(() => {
    const serverMatchIds = new Set(pages.flatMap((page) => page.ids));
    return {
      pages,
      isListed: (task) => serverMatchIds.has(task.id) || matchesTaskQuery(task, query),
      compare: compareByLastChange,
    };
  }, [pages, query]);
  return { items: useListedTasks(selection), ...pagingState };
}
