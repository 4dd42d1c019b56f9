import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';

import type { ListPaging } from '@/components/ui/List';

export interface PagingState extends ListPaging {
  /** The first page is not loaded, and has not failed. */
  isLoading: boolean;
  /** Why the first page is missing. Once a page is loaded, a failed refetch leaves it on screen. */
  error: Error | null;
  hasMore: boolean;
  refresh: () => Promise<unknown>;
}

export interface PagedList<Item> extends PagingState {
  items: Item[];
}

export type PageFetcher<Page> = (cursor: string | undefined, signal: AbortSignal) => Promise<Page>;

const noPages: never[] = [];

type PagedQuery<Page> = Pick<
  UseInfiniteQueryOptions<Page, Error, InfiniteData<Page>, QueryKey, string | undefined>,
  'queryKey' | 'queryFn' | 'initialPageParam' | 'getNextPageParam'
>;

export function createPagedQuery<Page extends { nextCursor?: string }>(
  queryKey: QueryKey,
  fetchPage: PageFetcher<Page>,
): PagedQuery<Page> {
  return {
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  };
}

interface PagedQueryOptions {
  enabled?: boolean;
  staleTime?: number;
  /** Returns the pages of the previous `queryKey` until the first page of this one is loaded. */
  keepsPreviousPages?: boolean;
}

export function usePagedQuery<Page extends { nextCursor?: string }>(
  queryKey: QueryKey,
  fetchPage: PageFetcher<Page>,
  { keepsPreviousPages, ...options }: PagedQueryOptions = {},
): PagingState & { pages: Page[] } {
  const query = useInfiniteQuery({
    ...createPagedQuery(queryKey, fetchPage),
    placeholderData: keepsPreviousPages ? keepPreviousData : undefined,
    ...options,
  });
  const { isRefetching } = query;
  const isNextPageIdle = query.hasNextPage && !query.isFetchingNextPage;
  // A list reports its end again whenever its items change, so a page that failed would be
  // requested in a loop. It waits for `retryLoadMore` or the next refetch.
  const canLoadMore = isNextPageIdle && !query.isFetchNextPageError;

  async function loadNextPage(): Promise<void> {
    // `fetchNextPage` would cancel the refetch and leave the loaded pages outdated.
    if (isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    pages: query.data?.pages ?? noPages,
    isLoading: query.isPending || query.isPlaceholderData,
    error: query.data ? null : query.error,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (canLoadMore) {
        void loadNextPage();
      }
    },
    // Unlike `isFetchNextPageError`, `isError` outlasts a catch-up that fails too.
    retryLoadMore: isNextPageIdle && query.isError ? () => void loadNextPage() : undefined,
    refresh: () => query.refetch(),
  };
}
