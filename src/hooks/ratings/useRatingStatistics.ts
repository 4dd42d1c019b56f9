import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '@/hooks/session/useUserServices';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import type { RatingStatistics } from '@/services/api/generated';
import { queryKeys } from '@/services/cache/queryKeys';

export function useRatingStatistics(): UseQueryResult<RatingStatistics> {
  const { api } = useUserServices();
  const workspaceId = useWorkspaceId();
  return useQuery({
    queryKey: [...queryKeys.ratings(workspaceId), 'statistics'],
    queryFn: async ({ signal }) =>
      (await api.getRatingStatistics({ path: { workspaceId }, signal })).data,
  });
}
