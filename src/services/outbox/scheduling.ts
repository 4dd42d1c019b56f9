import { isRefusal } from '@/services/api/requestFailure';

import { getConversationIds, getCreatedConversationId, getQueueKeys } from './commandRules';
import type { OutboxEntry } from './commands';

const firstRetryDelayMs = 1000;
const maxRetryDelayMs = 30_000;

export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(firstRetryDelayMs * 2 ** (attemptCount - 1), maxRetryDelayMs);
}

export function getDueTime({ notBefore = 0, retryAt = 0 }: OutboxEntry): number {
  return Math.max(notBefore, retryAt);
}

/**
 * Returns the entries that are first in all of their queues. A refused entry leaves its queues,
 * and so does an entry whose conversation's creation was refused.
 */
export function getQueueHeads(entries: OutboxEntry[], inFlight: OutboxEntry[]): OutboxEntry[] {
  const inFlightIds = new Set(inFlight.map((entry) => entry.clientId));
  const busyQueueKeys = new Set(inFlight.flatMap((entry) => getQueueKeys(entry.command)));
  const uncreatedIds = new Set<string | undefined>();
  const refusedIds = new Set<string | undefined>();
  const heads: OutboxEntry[] = [];

  for (const entry of entries) {
    const conversationIds = getConversationIds(entry.command);
    const createdId = getCreatedConversationId(entry.command);
    if (isRefusal(entry.failure) || conversationIds.some((id) => refusedIds.has(id))) {
      refusedIds.add(createdId);
      continue;
    }
    const queueKeys = getQueueKeys(entry.command);
    const isBlocked =
      queueKeys.some((key) => busyQueueKeys.has(key)) ||
      conversationIds.some((id) => uncreatedIds.has(id));
    if (!isBlocked && !entry.isHeld && !inFlightIds.has(entry.clientId)) {
      heads.push(entry);
    }
    queueKeys.forEach((key) => busyQueueKeys.add(key));
    uncreatedIds.add(createdId);
  }
  return heads;
}
