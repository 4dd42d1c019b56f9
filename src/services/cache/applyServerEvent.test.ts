import { createTestCache } from '../../../test/support/createTestCache';
import {
  buildConversation,
  buildCounts,
  buildFeedItem,
  buildMessage,
  buildSummary,
  buildTask,
  conversationId,
  getTimestamp,
  partnerId,
  viewerId,
  workspaceId,
} from '../../../test/support/entityFactories';
import { applyServerEvent } from './applyServerEvent';
import { resolveSummary } from './cachedSummary';
import { createQuote, emptyHistory } from './messageHistory';
import { queryKeys } from './queryKeys';
import { getRow } from './tables';

/** Returns a cache with an opened conversation, after `events` of the form [type, payload]. */
function applyEvents(...events) {
  const cache = createTestCache();
  cache.queryClient.setQueryData(queryKeys.history(conversationId), emptyHistory);
  cache.queryClient.setQueryData(queryKeys.counts(workspaceId), buildCounts());
  const state = { conversation: buildConversation(), summary: buildSummary() };
  for (const [type, payload] of [['conversations:loaded', [state]], ...events]) {
    applyServerEvent(cache, { type, payload });
  }
  return cache.queryClient;
}

function getSummary(queryClient) {
  return resolveSummary(getRow(queryClient, 'summaries', conversationId), viewerId);
}

function getMessages(queryClient) {
  return queryClient.getQueryData(queryKeys.history(conversationId)).messages;
}

const deletion = { body: undefined, deletedAt: getTimestamp(9), updatedAt: getTimestamp(9) };

describe('tasks', () => {
  it('ignores an older version', () => {
    const task = buildTask({ progress: 50, updatedAt: getTimestamp(2) });

    const queryClient = applyEvents(
      ['task:updated', task],
      ['tasks:loaded', [{ ...task, progress: 25, updatedAt: getTimestamp(1) }]],
    );

    expect(getRow(queryClient, 'tasks', task.id).progress).toBe(50);
  });

  it('keeps a rating when a response from before it arrives', () => {
    const task = buildTask({ status: 'completed' });

    const queryClient = applyEvents(
      ['task:updated', { ...task, rating: { stars: 4 } }],
      ['tasks:loaded', [task]],
    );

    expect(getRow(queryClient, 'tasks', task.id).rating).toEqual({ stars: 4 });
  });

  it('counts a new task once when both its event and its response arrive', () => {
    const task = buildTask();

    const queryClient = applyEvents(['task:updated', task], ['task:updated', task]);

    expect(queryClient.getQueryData(queryKeys.counts(workspaceId))).toEqual(
      buildCounts({ sent: 1 }),
    );
  });
});

describe('unread counts', () => {
  it('counts messages that arrive out of order and twice once each', () => {
    const queryClient = applyEvents(
      ...[2, 1, 2].map((index) => ['message:new', buildMessage(index)]),
    );

    expect(getSummary(queryClient)).toMatchObject({ unreadCount: 2, lastMessage: { body: '2' } });
  });

  it('leaves out a message that was deleted before it was read', () => {
    const queryClient = applyEvents(
      ['message:new', buildMessage(1)],
      ['message:new', buildMessage(2)],
      ['message:state', buildMessage(2, deletion)],
    );

    expect(getSummary(queryClient).unreadCount).toBe(1);
  });

  it('adds a live message to a summary that was read before it and arrives after it', () => {
    const queryClient = applyEvents(
      ['message:new', buildMessage(4)],
      ['summaries:loaded', [buildSummary({ unreadCount: 3, updatedAt: getTimestamp(3) })]],
    );

    expect(getSummary(queryClient).unreadCount).toBe(4);
  });
});

describe('a deleted message', () => {
  it('loses its text in quotes', () => {
    const reply = buildMessage(2, { replyTo: createQuote(buildMessage(1)) });

    const queryClient = applyEvents(
      ['message:new', reply],
      ['message:state', buildMessage(1, deletion)],
    );

    expect(getMessages(queryClient)[1].replyTo).toMatchObject({
      body: undefined,
      deletedAt: deletion.deletedAt,
    });
  });

  it.each([
    ['message:state', buildMessage(1, deletion)],
    ['messages:loaded', { conversationId, messages: [buildMessage(1, deletion)] }],
  ])('loses its mention in the feed through %s', (type, payload) => {
    const feedItem = buildFeedItem({ messageId: 'message-1' });

    const queryClient = applyEvents(['feed:new', feedItem], [type, payload]);

    expect(getRow(queryClient, 'feedItems', feedItem.id)).toBeUndefined();
  });
});

it('does not move a read receipt back', () => {
  const receipt = { userId: partnerId, lastReadAt: getTimestamp(5) };

  const queryClient = applyEvents(
    ['participant:read', { conversationId, ...receipt }],
    ['conversation:updated', buildConversation({ updatedAt: getTimestamp(1) })],
  );

  expect(getRow(queryClient, 'conversations', conversationId).participants[1]).toEqual(receipt);
});

it('purges the task, the feed items and the messages of a removed conversation', () => {
  const task = buildTask();
  const feedItem = buildFeedItem();

  const queryClient = applyEvents(
    ['task:updated', task],
    ['feed:new', feedItem],
    ['message:new', buildMessage(1)],
    ['conversation:removed', { conversationId }],
  );

  expect(getRow(queryClient, 'tasks', task.id)).toBeUndefined();
  expect(getRow(queryClient, 'feedItems', feedItem.id)).toBeUndefined();
  expect(getMessages(queryClient)).toEqual([]);
});
