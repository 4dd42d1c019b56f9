import type { Task } from '@/services/api/generated';
import { getTaskCountNames } from '@/utils/counts/counts';
import { selectNewerVersion } from '@/utils/sorting/compare';

import type { CacheContext } from '../CacheContext';
import { queryKeys } from '../queryKeys';
import { refreshQueries } from '../refreshQueries';
import { getRow, setRows } from '../tables';
import { updateCounts } from './counts';

/** A rating is final and does not advance `updatedAt`, so it survives every merge. */
function mergeTask(current: Task | undefined, incoming: Task): Task {
  return { ...selectNewerVersion(current, incoming), rating: incoming.rating ?? current?.rating };
}

export function storeTasks({ queryClient }: CacheContext, tasks: Task[]): void {
  const mergedTasks = tasks.map((task) => mergeTask(getRow(queryClient, 'tasks', task.id), task));
  setRows(queryClient, 'tasks', mergedTasks);
}

export function applyTaskChange(cache: CacheContext, task: Task): void {
  const { queryClient, userId } = cache;
  const cachedTask = getRow(queryClient, 'tasks', task.id);
  storeTasks(cache, [task]);

  // The earlier state of an uncached task is unknown, so only the server can move its counts.
  const isNew = task.createdAt === task.updatedAt;
  const previousTask = cachedTask ?? (isNew ? undefined : task);
  updateCounts(cache, task.workspaceId, {
    before: getTaskCountNames(previousTask, userId),
    after: getTaskCountNames(getRow(queryClient, 'tasks', task.id), userId),
  });
  if (task.status === 'completed') {
    void refreshQueries(queryClient, queryKeys.ratings(task.workspaceId));
  }
}
