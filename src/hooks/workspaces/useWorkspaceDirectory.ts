import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '@/hooks/session/useUserServices';
import type { WorkspaceDirectory } from '@/services/api/generated';
import { applyServerEvent } from '@/services/cache/applyServerEvent';
import { queryKeys } from '@/services/cache/queryKeys';

export function useWorkspaceDirectory(): UseQueryResult<WorkspaceDirectory> {
  const services = useUserServices();
  return useQuery({
    queryKey: queryKeys.workspaces,
    queryFn: async ({ signal }) => {
      const { data } = await services.api.listWorkspaces({ signal });
      applyServerEvent(services, { type: 'workspaces:loaded', payload: data });
      return data;
    },
  });
}
