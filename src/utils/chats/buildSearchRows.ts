import type { Member } from '@/services/api/generated';

import type { ChatMatches } from './findChatMatches';
import type { MessageResult } from './messageResults';

export type SearchRow = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'expander'; title: string; hiddenCount: number }
  | { type: 'conversation'; conversationId: string }
  | { type: 'member'; member: Member }
  | { type: 'message'; result: MessageResult }
);

const collapsedRowCount = 5;

function buildSection(title: string, rows: SearchRow[]): SearchRow[] {
  return rows.length > 0 ? [{ type: 'heading', key: title, title }, ...rows] : [];
}

function buildCollapsibleSection(
  title: string,
  rows: SearchRow[],
  expandedTitles: string[],
): SearchRow[] {
  const hiddenCount = rows.length - collapsedRowCount;
  if (hiddenCount <= 0 || expandedTitles.includes(title)) {
    return buildSection(title, rows);
  }
  return buildSection(title, [
    ...rows.slice(0, collapsedRowCount),
    { type: 'expander', key: `${title}:expander`, title, hiddenCount },
  ]);
}

/**
 * Returns the results as one list, with a heading above each section that has any. Chats and
 * People are truncated unless they are in `expandedTitles`, so that Messages stay near the top.
 */
export function buildSearchRows(
  { conversations, members }: ChatMatches,
  messageResults: MessageResult[],
  expandedTitles: string[],
): SearchRow[] {
  return [
    ...buildCollapsibleSection(
      'Chats',
      conversations.map(({ id }) => ({ type: 'conversation', key: id, conversationId: id })),
      expandedTitles,
    ),
    ...buildCollapsibleSection(
      'People',
      members.map((member) => ({ type: 'member', key: member.userId, member })),
      expandedTitles,
    ),
    ...buildSection(
      'Messages',
      messageResults.map((result) => ({ type: 'message', key: result.message.id, result })),
    ),
  ];
}
