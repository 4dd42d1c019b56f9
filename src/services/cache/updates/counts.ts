import type { Counts } from '@/services/api/generated';
import { applyCountChange, type CountChange } from '@/utils/counts/counts';

import type { CacheContext } from '../CacheContext';
import { queryKeys } from '../queryKeys';
import { refreshQueries } from '../refreshQueries';

/** Moves the counts at once, then has the server confirm them. */
export function updateCounts(cache: CacheContext, workspaceId: string, change: CountChange): void {
  const queryKey = queryKeys.counts(workspaceId);
  cache.queryClient.setQueryData<Counts>(
    queryKey,
    (counts) => counts && applyCountChange(counts, change),
  );
  void refreshQueries(cache.queryClient, queryKey);
}
