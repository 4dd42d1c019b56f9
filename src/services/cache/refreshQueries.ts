import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Refetches the matching queries that are on screen and marks the others stale.
 * `invalidateQueries` alone would keep a first request in flight, whose answer may be outdated.
 */
export async function refreshQueries(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}
