import { useRow } from '@/hooks/cache/useTable';
import { useOutboxEntries } from '@/hooks/outbox/useOutboxEntries';
import { useTaskEntries } from '@/hooks/tasks/useTask';
import type { OutboxEntry } from '@/services/outbox/commands';

/** A one-tap rating whose sending has not started, so it can still be changed or undone. */
export type WaitingRating = OutboxEntry<'rateTask'> & { notBefore: number };

function isWaitingRating(entry: OutboxEntry): entry is WaitingRating {
  return (
    entry.command.type === 'rateTask' && entry.notBefore !== undefined && entry.attemptCount === 0
  );
}

export function useWaitingRatings(): WaitingRating[] {
  return useOutboxEntries().filter(isWaitingRating);
}

/** Returns `undefined` once another device has rated the task, because that rating is final. */
export function useWaitingRating(taskId: string): WaitingRating | undefined {
  const confirmedRating = useRow('tasks', taskId)?.rating;
  const entries = useTaskEntries(taskId);
  return confirmedRating ? undefined : entries.find(isWaitingRating);
}
