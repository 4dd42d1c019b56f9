import { useMemo } from 'react';

import { usePagedQuery, type PagedList } from '@/hooks/cache/usePagedQuery';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useListedTasks, type TaskSelection } from '@/hooks/tasks/useListedTasks';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import type { Rating, RatingDirection, Task } from '@/services/api/generated';
import { loadTaskPage } from '@/services/cache/loadListPage';
import { queryKeys } from '@/services/cache/queryKeys';
import { compareStrings } from '@/utils/sorting/compare';

export type RatedTask = Task & { rating: Rating };

const userFields = { received: 'assigneeId', given: 'creatorId' } as const;

function isRated(task: Task): task is RatedTask {
  return task.rating !== undefined;
}

function compareByRatingTime(first: Task, second: Task): number {
  return compareStrings(second.rating?.createdAt ?? '', first.rating?.createdAt ?? '');
}

/** Lists the tasks whose rating the user received or gave, newest rating first. */
export function useRatedTasks(direction: RatingDirection): PagedList<RatedTask> {
  const services = useUserServices();
  const { api, userId } = services;
  const workspaceId = useWorkspaceId();
  const { pages, ...pagingState } = usePagedQuery(
    [...queryKeys.ratings(workspaceId), direction],
    (cursor, signal) =>
      loadTaskPage(
        services,
        api.listRatedTasks({ path: { workspaceId }, query: { direction, cursor }, signal }),
      ),
  );
  const selection = useMemo<TaskSelection>(
    () => ({
      pages,
      isListed: (task) => task[userFields[direction]] === userId,
      compare: compareByRatingTime,
    }),
    [pages, direction, userId],
  );
  return { items: useListedTasks(selection).filter(isRated), ...pagingState };
}
