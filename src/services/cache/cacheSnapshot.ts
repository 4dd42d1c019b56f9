import {
  dehydrate,
  type DehydratedState,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import type { ListPage } from './listPages';
import { trimHistory, type MessageHistory } from './messageHistory';
import type { Table } from './tables';

type DehydratedQuery = DehydratedState['queries'][number];

/** Android's AsyncStorage cannot read a row of about 2 MB. */
const maxSnapshotBytes = 1_500_000;
const maxTableBytes = 200_000;
const messagesPerConversation = 50;

/** The kinds of query that are persisted, in the order in which they claim space. */
const persistedKinds = [
  'profile',
  'workspaces',
  'counts',
  'list',
  'table',
  'members',
  'ratings',
  'history',
];

/** Takes items in order, and skips those that would exceed `maxBytes` as JSON. */
function selectWithinSize<Item>(items: Item[], maxBytes: number): Item[] {
  const encoder = new TextEncoder();
  const selectedItems: Item[] = [];
  let totalBytes = 0;
  for (const item of items) {
    const itemBytes = encoder.encode(JSON.stringify(item)).length;
    if (totalBytes + itemBytes <= maxBytes) {
      selectedItems.push(item);
      totalBytes += itemBytes;
    }
  }
  return selectedItems;
}

/** Prefers the rows on the first page of a list, then those that were confirmed last. */
function trimTable(table: Table<unknown>, listedIds: Set<string>): Table<unknown> {
  const rows = Object.entries(table.rows).sort(
    ([firstId, first], [secondId, second]) =>
      Number(listedIds.has(secondId)) - Number(listedIds.has(firstId)) ||
      second.revision - first.revision,
  );
  return { ...table, rows: Object.fromEntries(selectWithinSize(rows, maxTableBytes)) };
}

function trimList(data: unknown): InfiniteData<ListPage> {
  const { pages, pageParams } = data as InfiniteData<ListPage>;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

function trimData({ queryKey, state }: DehydratedQuery, listedIds: Set<string>): unknown {
  switch (queryKey[0]) {
    case 'list':
      return trimList(state.data);
    case 'table':
      return trimTable(state.data as Table<unknown>, listedIds);
    case 'history':
      return trimHistory(state.data as MessageHistory, messagesPerConversation);
    default:
      return state.data;
  }
}

function getPriority({ queryKey }: Pick<DehydratedQuery, 'queryKey'>): number {
  return persistedKinds.indexOf(String(queryKey[0]));
}

/** Returns the part of the cache that opens offline after a cold start. */
export function createCacheSnapshot(queryClient: QueryClient): DehydratedState {
  const { queries } = dehydrate(queryClient, {
    // The default would drop a query whose last refetch failed, which is every query offline.
    shouldDehydrateQuery: (query) => query.state.data !== undefined && getPriority(query) >= 0,
  });
  const listedIds = new Set(
    queries
      .filter(({ queryKey }) => queryKey[0] === 'list')
      .flatMap(({ state }) => trimList(state.data).pages.flatMap((page) => page.ids)),
  );
  const trimmedQueries = queries
    .sort(
      (first, second) =>
        getPriority(first) - getPriority(second) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: trimData(query, listedIds),
        status: 'success' as const,
        // An axios error holds the request's headers, and with them the session token.
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }));
  return { mutations: [], queries: selectWithinSize(trimmedQueries, maxSnapshotBytes) };
}
