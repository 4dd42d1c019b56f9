import type { ConversationPage, FeedPage, TaskPage } from '@/services/api/generated';

import { applyServerEvent } from './applyServerEvent';
import type { CacheContext } from './CacheContext';
import type { ListPage } from './listPages';
import { getTable } from './tables';

// Each function stores the rows of a pending response in their tables and returns their ids.

export async function loadTaskPage(
  cache: CacheContext,
  response: Promise<{ data: TaskPage }>,
): Promise<ListPage> {
  const { revision } = getTable(cache.queryClient, 'tasks');
  const { tasks, summaries, nextCursor } = (await response).data;
  applyServerEvent(cache, { type: 'tasks:loaded', payload: tasks });
  applyServerEvent(cache, { type: 'summaries:loaded', payload: summaries });
  return { ids: tasks.map((task) => task.id), nextCursor, revision };
}

export async function loadConversationPage(
  cache: CacheContext,
  response: Promise<{ data: ConversationPage }>,
): Promise<ListPage> {
  const { revision } = getTable(cache.queryClient, 'summaries');
  const { conversations, nextCursor } = (await response).data;
  applyServerEvent(cache, { type: 'conversations:loaded', payload: conversations });
  return { ids: conversations.map((state) => state.conversation.id), nextCursor, revision };
}

export async function loadFeedPage(
  cache: CacheContext,
  response: Promise<{ data: FeedPage }>,
): Promise<ListPage> {
  const { revision } = getTable(cache.queryClient, 'feedItems');
  const { feedItems, tasks, nextCursor } = (await response).data;
  applyServerEvent(cache, { type: 'tasks:loaded', payload: tasks });
  applyServerEvent(cache, { type: 'feed:loaded', payload: feedItems });
  return { ids: feedItems.map((feedItem) => feedItem.id), nextCursor, revision };
}
