import { useMemo } from 'react';

import { usePagedQuery, type PagedList } from '@/hooks/cache/usePagedQuery';
import { useTable } from '@/hooks/cache/useTable';
import { useOutboxEntries } from '@/hooks/outbox/useOutboxEntries';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import type { Rating, RatingDirection, Task } from '@/services/api/generated';
import { selectListValues } from '@/services/cache/listPages';
import { loadTaskPage } from '@/services/cache/loadListPage';
import { queryKeys } from '@/services/cache/queryKeys';
import { getPendingTasks } from '@/services/outbox/pending/pendingTasks';
import { compareStrings } from '@/utils/sorting/compare';

export type RatedTask = Task & { rating: Rating };

function isRated(task: Task | undefined): task is RatedTask {
  return task?.rating !== undefined;
}

/** Lists the tasks whose rating the user received or gave, newest rating first. */
export function useRatedTasks(direction: RatingDirection): PagedList<RatedTask> {
  const services = useUserServices();
  const { api, userId } = services;
  const workspaceId = useWorkspaceId();
  const table = useTable('tasks');
  const entries = useOutboxEntries(({ command }) => command.type === 'rateTask');
  const { pages, ...pagingState } = usePagedQuery(
    [...queryKeys.ratings(workspaceId), direction],
    (cursor, signal) =>
      loadTaskPage(
        services,
        api.listRatedTasks({ path: { workspaceId }, query: { direction, cursor }, signal }),
      ),
  );

  const items = useMemo(() => {
    const pendingTasks = getPendingTasks((id) => table.rows[id]?.value, entries, userId);
    const userField = direction === 'received' ? 'assigneeId' : 'creatorId';
    return selectListValues({
      pages,
      table,
      pendingIds: pendingTasks.keys(),
      getValue: (id) => {
        const task = pendingTasks.get(id) ?? table.rows[id]?.value;
        return isRated(task) && task.workspaceId === workspaceId && task[userField] === userId
          ? task
          : undefined;
      },
      compare: (first, second) => compareStrings(second.rating.createdAt, first.rating.createdAt),
    });
  }, [pages, table, entries, direction, userId, workspaceId]);

  return { items, ...pagingState };
}
