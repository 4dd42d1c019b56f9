import type { Conversation, Message, MessageResultPage } from '@/services/api/generated';
import type { CachedSummary } from '@/services/cache/cachedSummary';
import type { Table } from '@/services/cache/tables';
import { getMessageResults, type MessageResult } from '@/utils/chats/messageResults';
import { compareByCreation } from '@/utils/sorting/compare';

import { hasCommandType, type OutboxEntry } from '../commands';
import { applyPendingChanges } from './pendingMessages';

export interface SavedMessagePage extends MessageResultPage {
  /** The revision of the summaries table when the page was requested. */
  revision: number;
}

interface SavedMessageSources {
  userId: string;
  workspaceId: string;
  pages: SavedMessagePage[];
  summaries: Table<CachedSummary>;
  conversations: Table<Conversation>;
  entries: OutboxEntry[];
  getCachedMessages: (conversationId: string) => Message[];
}

/** Returns whether a message is saved, if a queued command or a summary is newer than `pages`. */
function getNewerSavedState(
  message: Message,
  { pages, summaries, entries }: SavedMessageSources,
): boolean | undefined {
  const queuedState = entries
    .filter((entry) => hasCommandType(entry, 'setMessageSaved'))
    .findLast(({ command }) => command.messageId === message.id)?.command.isSaved;
  const summaryRow = summaries.rows[message.conversationId];
  const summaryState =
    summaryRow && summaryRow.revision > (pages[0]?.revision ?? 0)
      ? summaryRow.value.confirmed.savedMessageIds.includes(message.id)
      : undefined;
  return queuedState ?? summaryState;
}

function getCachedResults(sources: SavedMessageSources): MessageResult[] {
  return Object.values(sources.conversations.rows)
    .map((row) => row.value)
    .filter((conversation) => conversation.workspaceId === sources.workspaceId)
    .flatMap((conversation) =>
      sources
        .getCachedMessages(conversation.id)
        .filter((message) => getNewerSavedState(message, sources))
        .map((message) => ({ message, conversation })),
    );
}

/**
 * Returns the saved messages as they will be once `entries` are sent, newest first.
 * Without `pages`, as when offline, it returns those in the cached histories.
 */
export function getDisplayedSavedMessages(sources: SavedMessageSources): MessageResult[] {
  const listedResults = sources.pages
    .flatMap(getMessageResults)
    .filter(({ message }) => getNewerSavedState(message, sources) ?? true);
  const listedIds = new Set(listedResults.map(({ message }) => message.id));
  const unlistedResults = getCachedResults(sources).filter(
    ({ message }) => !listedIds.has(message.id),
  );
  return [...listedResults, ...unlistedResults]
    .flatMap((result) =>
      applyPendingChanges([result.message], sources.entries, sources.userId)
        .filter((message) => !message.deletedAt)
        .map((message) => ({ ...result, message })),
    )
    .sort((first, second) => compareByCreation(second.message, first.message));
}
