import type { Conversation } from '@/services/api/generated';

import { getPartnerId, isReadOnly } from './conversationRules';
import type { ChatMatches } from './findChatMatches';

/** `id` is the conversation id of a group, and the user id of a member. */
export type ForwardTarget =
  { kind: 'group'; id: string; conversation: Conversation } | { kind: 'member'; id: string };

/** Returns the chats that accept messages, in the order of `matches`, then the other members. */
export function getForwardTargets(matches: ChatMatches, userId: string): ForwardTarget[] {
  const chatTargets = matches.conversations
    .filter((conversation) => !isReadOnly(conversation))
    .map((conversation): ForwardTarget => {
      const partnerId = getPartnerId(conversation, userId);
      return partnerId
        ? { kind: 'member', id: partnerId }
        : { kind: 'group', id: conversation.id, conversation };
    });
  const memberTargets = matches.members.map((member): ForwardTarget => ({
    kind: 'member',
    id: member.userId,
  }));
  return [...chatTargets, ...memberTargets];
}
