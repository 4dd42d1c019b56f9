import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { PagedList } from '@/hooks/cache/usePagedQuery';
import { useOutboxEntries } from '@/hooks/outbox/useOutboxEntries';
import { groupCompletedTasks, type TaskListItem } from '@/utils/tasks/taskSections';

import { useTaskList } from './useTaskList';

/** Returns the tasks whose rating is queued, or was queued since the screen gained focus. */
function useRecentlyRatedIds(): string[] {
  const isFocused = useIsFocused();
  const [ratedIds, setRatedIds] = useState<string[]>([]);
  const queuedIds = useOutboxEntries(({ command }) => command.type === 'rateTask').flatMap(
    ({ command }) => ('taskId' in command ? [command.taskId] : []),
  );
  const nextIds = isFocused ? [...new Set([...ratedIds, ...queuedIds])] : queuedIds;
  if (nextIds.join() !== ratedIds.join()) {
    setRatedIds(nextIds);
  }
  return ratedIds;
}

/**
 * Returns the completed tasks, headed by the "To rate" section. A rated task leaves that section
 * only after the user leaves the list, so no row moves while several are rated one after another.
 */
export function useCompletedTaskList(): PagedList<TaskListItem> {
  const toRate = useTaskList('to_rate', useRecentlyRatedIds());
  const completed = useTaskList('completed');
  const items = useMemo(
    () => groupCompletedTasks(toRate.items, toRate.hasMore ? [] : completed.items),
    [toRate.items, toRate.hasMore, completed.items],
  );
  return {
    ...(toRate.hasMore ? toRate : completed),
    items,
    refresh: () => Promise.all([toRate.refresh(), completed.refresh()]),
  };
}
