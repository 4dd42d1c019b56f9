import type { Member } from '@/services/api/generated';

import type { ChatMatches } from './findChatMatches';
import type { MessageResult } from './messageResults';

export type SearchRow = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'conversation'; conversationId: string }
  | { type: 'member'; member: Member }
  | { type: 'message'; result: MessageResult }
);

function buildSection(title: string, rows: SearchRow[]): SearchRow[] {
  return rows.length > 0 ? [{ type: 'heading', key: title, title }, ...rows] : [];
}

/** Returns the results as one list, with a heading above each section that has any. */
export function buildSearchRows(
  { conversations, members }: ChatMatches,
  messageResults: MessageResult[],
): SearchRow[] {
  return [
    ...buildSection(
      'Chats',
      conversations.map(({ id }) => ({ type: 'conversation', key: id, conversationId: id })),
    ),
    ...buildSection(
      'People',
      members.map((member) => ({ type: 'member', key: member.userId, member })),
    ),
    ...buildSection(
      'Messages',
      messageResults.map((result) => ({ type: 'message', key: result.message.id, result })),
    ),
  ];
}
