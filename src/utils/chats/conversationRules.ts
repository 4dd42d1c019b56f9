import { v5 as createNameBasedUuid } from 'uuid';

import type { Conversation } from '@/services/api/generated';

/** Both users derive the same id, so two chats started at the same moment are one. */
export function getDirectConversationId(workspaceId: string, userIds: [string, string]): string {
  return createNameBasedUuid([...userIds].sort().join(':'), workspaceId);
}

export function getPartnerId(conversation: Conversation, userId: string): string | undefined {
  return conversation.directUserIds?.find((directUserId) => directUserId !== userId);
}

export function isReadOnly(conversation: Conversation): boolean {
  return conversation.kind === 'direct' && conversation.participants.length < 2;
}

/** Returns the time up to which every participant other than `userId` has read. */
export function getReadByAllAt(conversation: Conversation, userId: string): string | undefined {
  return conversation.participants
    .filter((participant) => participant.userId !== userId)
    .map((participant) => participant.lastReadAt)
    .sort()[0];
}
