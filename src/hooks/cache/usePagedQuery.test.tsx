import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createTestCache } from '../../../test/support/createTestCache';
import { createDeferred } from '../../../test/support/promises';
import { usePagedQuery } from './usePagedQuery';

async function renderPagedQuery() {
  const { queryClient } = createTestCache();
  const fetchPage = jest.fn(async (cursor) =>
    cursor ? { name: 'second' } : { name: 'first', nextCursor: 'cursor' },
  );
  const { result, rerender } = renderHook(() => usePagedQuery(['list'], fetchPage), {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  function waitForPages(names) {
    return waitFor(() => expect(result.current.pages.map(({ name }) => name)).toEqual(names));
  }
  async function failNextPage() {
    const response = createDeferred();
    fetchPage.mockReturnValueOnce(response.promise);
    result.current.loadMore();
    await waitFor(() => expect(result.current.isLoadingMore).toBe(true));
    response.reject(new Error('network'));
    await waitFor(() => expect(result.current.isLoadingMore).toBe(false));
  }
  await waitForPages(['first']);
  return { result, rerender, fetchPage, waitForPages, failNextPage };
}

it('does not request a failed page again at once', async () => {
  const { result, fetchPage, failNextPage } = await renderPagedQuery();
  await failNextPage();

  await act(async () => result.current.loadMore());

  expect(fetchPage).toHaveBeenCalledTimes(2);
});

it('offers a retry of a failed page until that page is loaded', async () => {
  const { result, failNextPage, waitForPages } = await renderPagedQuery();
  await failNextPage();

  result.current.retryLoadMore();

  await waitForPages(['first', 'second']);
  expect(result.current.retryLoadMore).toBeUndefined();
});

it('loads a failed page after a refetch', async () => {
  const { result, rerender, failNextPage, waitForPages } = await renderPagedQuery();
  await failNextPage();
  await act(() => result.current.refresh());
  rerender();

  result.current.loadMore();

  await waitForPages(['first', 'second']);
});

it('finishes a running refetch before it loads the next page', async () => {
  const { result, rerender, fetchPage, waitForPages } = await renderPagedQuery();
  const response = createDeferred();
  fetchPage.mockReturnValueOnce(response.promise);
  void result.current.refresh();
  rerender();

  result.current.loadMore();
  response.resolve({ name: 'refetched', nextCursor: 'cursor' });

  await waitForPages(['refetched', 'second']);
});
