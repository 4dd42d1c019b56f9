import { LIMITS } from '@/utils/text/limits';

export async function fetchAllPages<Page extends { nextCursor?: string }>(
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<{ data: Page }>,
): Promise<Page[]> {
  const pages: Page[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await fetchPage({ cursor, limit: LIMITS.maxPageSize });
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}
