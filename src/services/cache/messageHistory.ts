import type { Message, MessageQuote } from '@/services/api/generated';
import { compareByCreation, type CreationPosition } from '@/utils/sorting/compare';

/** A range of history without gaps. A missing bound is the conversation's start or its end. */
export interface MessageRange {
  oldest?: CreationPosition;
  newest?: CreationPosition;
}

export interface MessageHistory {
  /** Every known message, oldest first. One outside the displayed range stays hidden. */
  messages: Message[];
  /** The range under `latestRangeKey`, and one under the id of each message that was jumped to. */
  ranges: Record<string, MessageRange>;
  /** Where catch-up continues. Only the first load and catch-up set it. */
  syncedAt?: string;
}

export const latestRangeKey = 'latest';

export const emptyHistory: MessageHistory = { messages: [], ranges: {} };

export function getPosition(message: Message | undefined): CreationPosition | undefined {
  return message && { id: message.id, createdAt: message.createdAt };
}

export function getMessagesInRange(messages: Message[], range: MessageRange): Message[] {
  const { oldest, newest } = range;
  return messages.filter(
    (message) =>
      (!oldest || compareByCreation(message, oldest) >= 0) &&
      (!newest || compareByCreation(message, newest) <= 0),
  );
}

/** Returns the keys of the loaded ranges that hold the message. The latest range comes first. */
export function findRangeKeys(history: MessageHistory, messageId: string): string[] {
  const matches = history.messages.filter((message) => message.id === messageId);
  return Object.entries(history.ranges)
    .filter(([, range]) => getMessagesInRange(matches, range).length > 0)
    .map(([rangeKey]) => rangeKey);
}

export function createQuote(message: Message): MessageQuote {
  const { id, senderId, kind, body, attachment, doc, updatedAt, deletedAt } = message;
  return { id, senderId, kind, body, attachment, doc, updatedAt, deletedAt };
}

/** Upserts by id and refreshes quotes. Unchanged messages keep their identity. */
export function mergeMessages(current: Message[], incoming: Message[]): Message[] {
  const messagesById = new Map(current.map((message) => [message.id, message]));
  const changedMessages = incoming.filter(
    (message) => message.updatedAt > (messagesById.get(message.id)?.updatedAt ?? ''),
  );
  if (changedMessages.length === 0) {
    return current;
  }
  for (const message of changedMessages) {
    messagesById.set(message.id, message);
  }
  return [...messagesById.values()].sort(compareByCreation).map((message) => {
    const { replyTo } = message;
    const original = replyTo && messagesById.get(replyTo.id);
    const isQuoteStale = original && original.updatedAt > replyTo.updatedAt;
    return isQuoteStale ? { ...message, replyTo: createQuote(original) } : message;
  });
}

/** Keeps only the newest `messageCount` messages of the latest range. */
export function trimHistory(history: MessageHistory, messageCount: number): MessageHistory {
  const latestRange = history.ranges[latestRangeKey];
  if (!latestRange) {
    return emptyHistory;
  }
  const loadedMessages = getMessagesInRange(history.messages, latestRange);
  const messages = loadedMessages.slice(-messageCount);
  const isTrimmed = messages.length < loadedMessages.length;
  const oldest = isTrimmed ? getPosition(messages[0]) : latestRange.oldest;
  return { messages, ranges: { [latestRangeKey]: { oldest } }, syncedAt: history.syncedAt };
}
