import { randomUUID } from 'node:crypto';

import type {
  Conversation,
  ConversationSummary,
  Counts,
  FeedItem,
  Member,
  Message,
  Task,
} from '@/services/api/generated';

// Factories for unit tests, which need no server.

export const viewerId = randomUUID();
export const partnerId = randomUUID();
export const workspaceId = randomUUID();
export const conversationId = randomUUID();

/** Returns the timestamp `seconds` after a fixed start. */
export function getTimestamp(seconds: number) {
  return new Date(Date.parse('2027-01-12T12:00:00Z') + seconds * 1000).toISOString();
}

/** The message with the higher `index` is the newer one. */
export function buildMessage(index: number, fields: Partial<Message> = {}): Message {
  return {
    id: `message-${index}`,
    conversationId,
    senderId: partnerId,
    kind: 'text',
    body: `${index}`,
    mentions: [],
    reactions: [],
    isForwarded: false,
    createdAt: getTimestamp(index),
    updatedAt: getTimestamp(index),
    ...fields,
  };
}

export function buildTask(fields: Partial<Task> = {}): Task {
  return {
    id: randomUUID(),
    workspaceId,
    conversationId,
    title: 'Draft brief',
    creatorId: viewerId,
    assigneeId: partnerId,
    watcherIds: [],
    status: 'open',
    progress: 0,
    createdAt: getTimestamp(0),
    updatedAt: getTimestamp(0),
    ...fields,
  };
}

export function buildConversation(fields: Partial<Conversation> = {}): Conversation {
  return {
    id: conversationId,
    workspaceId,
    kind: 'direct',
    directUserIds: [viewerId, partnerId],
    createdBy: viewerId,
    participants: [viewerId, partnerId].map((userId) => ({ userId, lastReadAt: getTimestamp(0) })),
    createdAt: getTimestamp(0),
    updatedAt: getTimestamp(0),
    ...fields,
  };
}

export function buildMember(displayName: string, fields: Partial<Member> = {}): Member {
  return {
    userId: randomUUID(),
    workspaceId,
    displayName,
    timezone: 'Europe/Berlin',
    role: 'member',
    isActive: true,
    updatedAt: getTimestamp(0),
    ...fields,
  };
}

export function buildSummary(fields: Partial<ConversationSummary> = {}): ConversationSummary {
  return {
    conversationId,
    workspaceId,
    kind: 'direct',
    lastReadAt: getTimestamp(0),
    unreadCount: 0,
    hasUnreadMention: false,
    isMuted: false,
    isArchived: false,
    savedMessageIds: [],
    updatedAt: getTimestamp(0),
    ...fields,
  };
}

export function buildFeedItem(fields: Partial<FeedItem> = {}): FeedItem {
  return {
    id: randomUUID(),
    workspaceId,
    type: 'mentioned',
    actorId: partnerId,
    conversationId,
    createdAt: getTimestamp(0),
    ...fields,
  };
}

export function buildCounts(fields: Partial<Counts> = {}): Counts {
  return {
    sent: 0,
    received: 0,
    in_progress: 0,
    completed: 0,
    canceled: 0,
    watching: 0,
    to_rate: 0,
    unreadFeedItems: 0,
    unreadChats: 0,
    groupChats: 0,
    archivedChats: 0,
    ...fields,
  };
}
