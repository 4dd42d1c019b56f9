import { useMemo, useState } from 'react';

import { useUserServices } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { getTable, getValues } from '@/services/cache/tables';
import { getPendingTasks } from '@/services/outbox/pending/pendingTasks';
import { rankAssignees } from '@/utils/taskDraft/rankAssignees';

/**
 * Returns up to `count` other members. A `selectedId` that is not among them comes first, and stays
 * after another is selected. Only the tasks known on mount count, so a tap never reorders the list.
 */
export function useRecentAssigneeIds(count: number, selectedId: string | null): string[] {
  const { queryClient, outbox, userId } = useUserServices();
  const { activeMembers } = useMembers();
  const [prependedIds, setPrependedIds] = useState<string[]>([]);
  const [tasks] = useState(() => [
    ...getValues(getTable(queryClient, 'tasks')),
    ...getPendingTasks(() => undefined, outbox.store.getState().entries, userId).values(),
  ]);
  const rankedIds = useMemo(() => {
    const memberIds = activeMembers.map((member) => member.userId);
    return rankAssignees(tasks, memberIds, userId);
  }, [tasks, activeMembers, userId]);

  const recentIds = [...new Set([...prependedIds, ...rankedIds])].slice(0, count);
  if (selectedId !== null && selectedId !== userId && !recentIds.includes(selectedId)) {
    setPrependedIds([selectedId, ...prependedIds]);
  }
  return recentIds;
}
