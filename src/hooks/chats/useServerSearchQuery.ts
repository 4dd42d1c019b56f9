import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { splitAtCodePoint } from '@/utils/text/codePoints';
import { LIMITS } from '@/utils/text/limits';

/** Returns `query` within the server's length limit, once the user pauses typing. */
export function useServerSearchQuery(query: string): { serverQuery: string; isCurrent: boolean } {
  const [currentQuery] = splitAtCodePoint(query.trim(), LIMITS.maxSearchQueryLength);
  const serverQuery = useDebouncedValue(currentQuery);
  return { serverQuery, isCurrent: serverQuery === currentQuery };
}
