import { useQuery } from '@tanstack/react-query';

import type { Profile } from '@/services/api/generated';
import { queryKeys } from '@/services/cache/queryKeys';
import { selectNewerVersion } from '@/utils/sorting/compare';

import { useUserServices } from './useUserServices';

export function useProfile(): Profile {
  const { api, queryClient, initialProfile } = useUserServices();
  return useQuery({
    queryKey: queryKeys.profile,
    queryFn: async ({ signal }) => {
      const { data } = await api.getProfile({ signal });
      return selectNewerVersion(queryClient.getQueryData<Profile>(queryKeys.profile), data);
    },
    initialData: initialProfile,
  }).data;
}
