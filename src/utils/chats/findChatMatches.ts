import type { Conversation, Member } from '@/services/api/generated';
import { normalizeEmail } from '@/utils/text/emails';
import { matchesSearchQuery } from '@/utils/text/search';

import { getPartnerId } from './conversationRules';

interface ChatCandidates {
  conversations: Conversation[];
  activeMembers: Member[];
  getMember: (userId: string) => Member;
  userId: string;
}

export interface ChatMatches {
  conversations: Conversation[];
  /** The other members that have no direct chat in `conversations`. */
  members: Member[];
}

/** An email matches only by its start, because the members of a workspace share a domain. */
export function matchesMember({ displayName, email = '' }: Member, query: string): boolean {
  return matchesSearchQuery(displayName, query) || email.startsWith(normalizeEmail(query));
}

export function findChatMatches(query: string, candidates: ChatCandidates): ChatMatches {
  const { activeMembers, getMember, userId } = candidates;
  const conversations = candidates.conversations.filter((conversation) => {
    const partnerId = getPartnerId(conversation, userId);
    return partnerId
      ? matchesMember(getMember(partnerId), query)
      : matchesSearchQuery(conversation.name ?? '', query);
  });
  const listedUserIds = new Set([
    userId,
    ...conversations.flatMap((conversation) => conversation.directUserIds ?? []),
  ]);
  const members = activeMembers.filter(
    (member) => !listedUserIds.has(member.userId) && matchesMember(member, query),
  );
  return { conversations, members };
}
