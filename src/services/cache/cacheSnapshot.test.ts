import { createTestCache } from '../../../test/support/createTestCache';
import { buildMessage, buildTask } from '../../../test/support/entityFactories';
import { createCacheSnapshot } from './cacheSnapshot';
import { queryKeys } from './queryKeys';
import { setRows } from './tables';

function buildHistory(messageCount, fields) {
  const messages = Array.from({ length: messageCount }, (_, index) => buildMessage(index, fields));
  return { messages, ranges: { latest: {} } };
}

it('keeps the newest 50 messages and pages from the oldest of them', () => {
  const { queryClient } = createTestCache();
  queryClient.setQueryData(queryKeys.history('chat'), buildHistory(60));

  const { messages, ranges } = createCacheSnapshot(queryClient).queries[0].state.data;

  expect([messages.length, ranges.latest.oldest.id]).toEqual([50, 'message-10']);
});

it('drops the conversations that would take it past 1.5 MB of UTF-8', () => {
  const { queryClient } = createTestCache();
  for (const id of ['first', 'second', 'third']) {
    queryClient.setQueryData(queryKeys.history(id), buildHistory(50, { body: '語'.repeat(4000) }));
  }

  expect(createCacheSnapshot(queryClient).queries).toHaveLength(2);
});

it('keeps a listed row before rows that were confirmed later', () => {
  const { queryClient } = createTestCache();
  const [listedTask, ...otherTasks] = Array.from({ length: 100 }, () =>
    buildTask({ description: 'x'.repeat(4000) }),
  );
  setRows(queryClient, 'tasks', [listedTask]);
  setRows(queryClient, 'tasks', otherTasks);
  queryClient.setQueryData(queryKeys.taskList('ops', 'sent'), {
    pages: [{ ids: [listedTask.id] }],
    pageParams: [undefined],
  });

  const table = createCacheSnapshot(queryClient).queries[1].state.data;

  expect(table.rows[listedTask.id].value).toEqual(listedTask);
});

it('keeps the data of a failed refetch, without the error', async () => {
  const { queryClient } = createTestCache();
  queryClient.setQueryData(queryKeys.profile, { displayName: 'Ada' });
  await queryClient.prefetchQuery({
    queryKey: queryKeys.profile,
    queryFn: () => Promise.reject(new Error('network')),
    staleTime: 0,
  });

  const { state } = createCacheSnapshot(queryClient).queries[0];

  expect(state).toMatchObject({
    data: { displayName: 'Ada' },
    error: null,
    fetchFailureReason: null,
  });
});
