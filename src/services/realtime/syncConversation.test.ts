import { createTestCache } from '../../../test/support/createTestCache';
import {
  buildConversation,
  buildMessage,
  buildSummary,
  conversationId,
  getTimestamp,
} from '../../../test/support/entityFactories';
import { createDeferred } from '../../../test/support/promises';
import { applyServerEvent } from '../cache/applyServerEvent';
import { getMessagesInRange, latestRangeKey } from '../cache/messageHistory';
import { queryKeys } from '../cache/queryKeys';
import { createSyncQuery, loadHistoryPage } from './syncConversation';

function buildResponse(indexes, fields = {}) {
  return {
    data: {
      state: { conversation: buildConversation(), summary: buildSummary() },
      messages: indexes.map((index) => buildMessage(index)),
      tasks: [],
      docs: [],
      hasOlder: true,
      syncedAt: getTimestamp(indexes.at(-1)),
      ...fields,
    },
  };
}

function syncConversation(cache) {
  return cache.queryClient.fetchQuery({ ...createSyncQuery(cache, conversationId), staleTime: 0 });
}

async function createCacheWithMessage(index) {
  const cache = createTestCache();
  cache.api.listMessages.mockResolvedValueOnce(buildResponse([index]));
  await syncConversation(cache);
  return cache;
}

function receiveMessage(cache, message) {
  applyServerEvent(cache, { type: 'message:new', payload: message });
}

function getVisibleBodies(cache) {
  const { messages, ranges } = cache.queryClient.getQueryData(queryKeys.history(conversationId));
  return getMessagesInRange(messages, ranges[latestRangeKey]).map((message) => message.body);
}

it('shows missed messages in order when a live one arrives before catch-up ends', async () => {
  const cache = await createCacheWithMessage(10);
  const changes = createDeferred();
  cache.api.listChanges.mockReturnValueOnce(changes.promise);

  const catchUp = syncConversation(cache);
  receiveMessage(cache, buildMessage(14));
  changes.resolve(buildResponse([11, 12, 13]));
  await catchUp;

  expect(getVisibleBodies(cache)).toEqual(['10', '11', '12', '13', '14']);
});

it('does not advance the catch-up timestamp for a socket event', async () => {
  const cache = await createCacheWithMessage(10);
  cache.api.listChanges.mockResolvedValueOnce(buildResponse([14]));
  receiveMessage(cache, buildMessage(14));

  await syncConversation(cache);

  expect(cache.api.listChanges.mock.calls[0][0].query.since).toBe(getTimestamp(10));
});

it('keeps a message that arrives during the first load', async () => {
  const cache = createTestCache();
  const page = createDeferred();
  cache.api.listMessages.mockReturnValueOnce(page.promise);

  const firstLoad = syncConversation(cache);
  receiveMessage(cache, buildMessage(11));
  page.resolve(buildResponse([10]));
  await firstLoad;

  expect(getVisibleBodies(cache)).toEqual(['10', '11']);
});

it('keeps a message that arrives while an older page is loading', async () => {
  const cache = await createCacheWithMessage(10);
  const page = createDeferred();
  cache.api.listMessages.mockReturnValueOnce(page.promise);

  const olderLoad = loadHistoryPage(cache, conversationId, latestRangeKey, {
    before: 'message-10',
  });
  receiveMessage(cache, buildMessage(11));
  page.resolve(buildResponse([9]));
  await olderLoad;

  expect(getVisibleBodies(cache)).toEqual(['9', '10', '11']);
});

it('hides a changed message that is older than the loaded range', async () => {
  const cache = await createCacheWithMessage(10);

  receiveMessage(cache, buildMessage(3, { updatedAt: getTimestamp(11) }));

  expect(getVisibleBodies(cache)).toEqual(['10']);
});

it('loads the newest page anew when the backlog exceeds five pages', async () => {
  const cache = await createCacheWithMessage(10);
  cache.api.listChanges.mockResolvedValue(buildResponse([11], { hasMore: true }));
  cache.api.listMessages.mockResolvedValueOnce(buildResponse([900]));

  await syncConversation(cache);

  expect(getVisibleBodies(cache)).toEqual(['900']);
});
