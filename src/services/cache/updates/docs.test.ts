import { createSyncQuery } from '@/services/realtime/syncConversation';

import { createTestCache } from '../../../../test/support/createTestCache';
import { buildDoc, buildStroke } from '../../../../test/support/docFactories';
import {
  buildConversation,
  buildMessage,
  buildSummary,
  conversationId,
  getTimestamp,
} from '../../../../test/support/entityFactories';
import { applyServerEvent } from '../applyServerEvent';
import { createCacheSnapshot } from '../cacheSnapshot';
import { emptyHistory } from '../messageHistory';
import { queryKeys } from '../queryKeys';
import { getRow } from '../tables';

const doc = buildDoc({ cells: {} });
const newerDoc = buildDoc({ cells: { '0,0': 'Region' } }, { updatedAt: getTimestamp(2) });
const deletion = {
  type: 'message:state',
  payload: buildMessage(1, { deletedAt: getTimestamp(3) }),
};
const emptyPage = { messages: [], tasks: [], syncedAt: getTimestamp(2) };

function createCacheWithDoc(syncedAt) {
  const cache = createTestCache();
  cache.queryClient.setQueryData(queryKeys.history(conversationId), { ...emptyHistory, syncedAt });
  applyServerEvent(cache, { type: 'docs:loaded', payload: [doc] });
  return cache;
}

function getCachedDoc({ queryClient }) {
  return getRow(queryClient, 'docs', doc.id);
}

it('ignores an older version', () => {
  const cache = createCacheWithDoc();

  applyServerEvent(cache, { type: 'doc:updated', payload: newerDoc });
  applyServerEvent(cache, { type: 'doc:updated', payload: doc });

  expect(getCachedDoc(cache)).toEqual(newerDoc);
});

it('erases the doc of a deleted message, and keeps a late response from restoring it', () => {
  const cache = createCacheWithDoc();

  applyServerEvent(cache, deletion);
  applyServerEvent(cache, { type: 'docs:loaded', payload: [newerDoc] });

  expect(getCachedDoc(cache)).toBeUndefined();
});

it('erases the docs of a conversation that the user lost', () => {
  const cache = createCacheWithDoc();

  applyServerEvent(cache, { type: 'conversation:removed', payload: { conversationId } });

  expect(getCachedDoc(cache)).toBeUndefined();
});

it('takes changed docs from catch-up', async () => {
  const cache = createCacheWithDoc(getTimestamp(1));
  const state = { conversation: buildConversation(), summary: buildSummary() };
  cache.api.listChanges.mockResolvedValue({ data: { ...emptyPage, state, docs: [newerDoc] } });

  await cache.queryClient.fetchQuery(createSyncQuery(cache, conversationId));

  expect(getCachedDoc(cache)).toEqual(newerDoc);
});

it('drops a doc whose changes a reload of the history skips', async () => {
  const cache = createCacheWithDoc();
  cache.api.listMessages.mockResolvedValue({ data: emptyPage });

  await cache.queryClient.fetchQuery(createSyncQuery(cache, conversationId));

  expect(getCachedDoc(cache)).toBeUndefined();
});

it('persists a small doc and leaves out one of over 200 KB', () => {
  const cache = createCacheWithDoc();
  const strokes = [{ ...buildStroke(0), points: Array(50_000).fill([500, 500]) }];
  applyServerEvent(cache, { type: 'doc:updated', payload: buildDoc({ strokes }, { id: 'large' }) });

  const { rows } = createCacheSnapshot(cache.queryClient).queries[0].state.data;

  expect(Object.keys(rows)).toEqual([doc.id]);
});
