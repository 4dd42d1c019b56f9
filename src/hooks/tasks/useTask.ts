import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRow } from '@/hooks/cache/useTable';
import { useOutboxEntries } from '@/hooks/outbox/useOutboxEntries';
import { useUserId, useUserServices } from '@/hooks/session/useUserServices';
import type { Task } from '@/services/api/generated';
import { isAccessError, isRefusal, type FailureCode } from '@/services/api/requestFailure';
import { applyServerEvent } from '@/services/cache/applyServerEvent';
import type { CacheContext } from '@/services/cache/CacheContext';
import { queryKeys } from '@/services/cache/queryKeys';
import { getRow } from '@/services/cache/tables';
import { purgeConversations } from '@/services/cache/updates/removals';
import type { OutboxEntry } from '@/services/outbox/commands';
import { getCommandTaskId, getPendingTasks } from '@/services/outbox/pending/pendingTasks';

import { getRequestState, type RequestState } from '../cache/requestState';

export function useTaskEntries(taskId: string): OutboxEntry[] {
  return useOutboxEntries(({ command }) => getCommandTaskId(command) === taskId);
}

/** Returns a cached or queued task with its queued changes. It makes no request. */
export function useTask(taskId: string): Task | undefined {
  const userId = useUserId();
  const confirmedTask = useRow('tasks', taskId);
  const entries = useTaskEntries(taskId);
  return useMemo(
    () => getPendingTasks(() => confirmedTask, entries, userId).get(taskId) ?? confirmedTask,
    [confirmedTask, entries, taskId, userId],
  );
}

export interface RefusedCreation {
  clientId: string;
  code: FailureCode;
}

/** Returns the refusal of a task that exists only in the outbox because the server rejected it. */
export function useRefusedCreation(taskId: string): RefusedCreation | undefined {
  const entry = useTaskEntries(taskId).find(({ command }) => command.type === 'createTask');
  return entry?.failure && isRefusal(entry.failure)
    ? { clientId: entry.clientId, code: entry.failure.code }
    : undefined;
}

async function fetchTask(cache: CacheContext, taskId: string, signal: AbortSignal): Promise<null> {
  try {
    const { data } = await cache.api.getTask({ path: { taskId }, signal });
    applyServerEvent(cache, { type: 'tasks:loaded', payload: [data] });
    return null;
  } catch (error) {
    const cachedTask = getRow(cache.queryClient, 'tasks', taskId);
    if (cachedTask && isAccessError(error)) {
      purgeConversations(cache, [cachedTask.conversationId]);
    }
    throw error;
  }
}

/** Loads a task for `useTask` and keeps it current, where no list on screen does. */
export function useTaskRequest(taskId: string, isEnabled = true): RequestState {
  const services = useUserServices();
  const entries = useTaskEntries(taskId);
  return getRequestState(
    useQuery({
      queryKey: queryKeys.taskRequest(taskId),
      queryFn: ({ signal }) => fetchTask(services, taskId, signal),
      enabled: isEnabled && !entries.some(({ command }) => command.type === 'createTask'),
    }),
  );
}
