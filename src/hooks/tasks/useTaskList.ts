import { useMemo } from 'react';

import { usePagedQuery, type PagedList } from '@/hooks/cache/usePagedQuery';
import { useTable } from '@/hooks/cache/useTable';
import { useOutboxEntries } from '@/hooks/outbox/useOutboxEntries';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import type { Task, TaskFilter } from '@/services/api/generated';
import { selectListValues } from '@/services/cache/listPages';
import { loadTaskPage } from '@/services/cache/loadListPage';
import { queryKeys } from '@/services/cache/queryKeys';
import { getCommandTaskId, getPendingTasks } from '@/services/outbox/pending/pendingTasks';
import { getTaskComparator, matchesTaskFilter } from '@/utils/tasks/taskFilters';

export function useTaskList(filter: TaskFilter): PagedList<Task> {
  const services = useUserServices();
  const { api, userId } = services;
  const workspaceId = useWorkspaceId();
  const table = useTable('tasks');
  const entries = useOutboxEntries(({ command }) => getCommandTaskId(command) !== undefined);
  const { pages, ...pagingState } = usePagedQuery(
    queryKeys.taskList(workspaceId, filter),
    (cursor, signal) =>
      loadTaskPage(
        services,
        api.listTasks({ path: { workspaceId }, query: { filter, cursor }, signal }),
      ),
  );

  const items = useMemo(() => {
    const pendingTasks = getPendingTasks((id) => table.rows[id]?.value, entries, userId);
    return selectListValues({
      pages,
      table,
      pendingIds: pendingTasks.keys(),
      getValue: (id) => {
        const task = pendingTasks.get(id) ?? table.rows[id]?.value;
        const isListed =
          task?.workspaceId === workspaceId && matchesTaskFilter(task, filter, userId);
        return isListed ? task : undefined;
      },
      compare: getTaskComparator(filter),
    });
  }, [pages, table, entries, filter, userId, workspaceId]);

  return { items, ...pagingState };
}
