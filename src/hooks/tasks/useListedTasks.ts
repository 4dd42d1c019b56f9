import { useMemo } from 'react';

import { useTable } from '@/hooks/cache/useTable';
import { useOutboxEntries } from '@/hooks/outbox/useOutboxEntries';
import { useUserId } from '@/hooks/session/useUserServices';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import type { Task } from '@/services/api/generated';
import { selectListValues, type ListPage } from '@/services/cache/listPages';
import { getCommandTaskId, getPendingTasks } from '@/services/outbox/pending/pendingTasks';

export interface TaskSelection {
  pages: ListPage[];
  /** Tasks that are candidates although no page lists them. */
  extraIds?: string[];
  isListed: (task: Task) => boolean;
  compare: (first: Task, second: Task) => number;
}

/** Returns the open workspace's tasks for a memoized `selection`, with their queued changes. */
export function useListedTasks(selection: TaskSelection): Task[] {
  const userId = useUserId();
  const workspaceId = useWorkspaceId();
  const table = useTable('tasks');
  const entries = useOutboxEntries(({ command }) => getCommandTaskId(command) !== undefined);

  return useMemo(() => {
    const { pages, extraIds = [], isListed, compare } = selection;
    const pendingTasks = getPendingTasks((id) => table.rows[id]?.value, entries, userId);
    return selectListValues({
      pages,
      table,
      pendingIds: [...pendingTasks.keys(), ...extraIds],
      getValue: (id) => {
        const task = pendingTasks.get(id) ?? table.rows[id]?.value;
        return task?.workspaceId === workspaceId && isListed(task) ? task : undefined;
      },
      compare,
    });
  }, [selection, table, entries, userId, workspaceId]);
}
