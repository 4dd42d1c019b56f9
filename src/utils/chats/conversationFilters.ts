import type { ConversationFilter, ConversationSummary } from '@/services/api/generated';
import { compareStrings } from '@/utils/sorting/compare';

/** Mute silences every unread message but a mention. */
export function hasUnmutedUnread(summary: ConversationSummary): boolean {
  return summary.unreadCount > 0 && (!summary.isMuted || summary.hasUnreadMention);
}

const filterPredicates: Record<ConversationFilter, (summary: ConversationSummary) => boolean> = {
  all: (summary) => !summary.isArchived,
  unread: (summary) => !summary.isArchived && hasUnmutedUnread(summary),
  groups: (summary) => !summary.isArchived && summary.kind === 'group',
  archived: (summary) => summary.isArchived,
};

export function matchesConversationFilter(
  summary: ConversationSummary,
  filter: ConversationFilter,
): boolean {
  const isListed = summary.kind !== 'task' && summary.lastMessageAt !== undefined;
  return isListed && filterPredicates[filter](summary);
}

export function compareByLastMessage(
  first: ConversationSummary,
  second: ConversationSummary,
): number {
  return (
    compareStrings(second.lastMessageAt ?? '', first.lastMessageAt ?? '') ||
    compareStrings(second.conversationId, first.conversationId)
  );
}
