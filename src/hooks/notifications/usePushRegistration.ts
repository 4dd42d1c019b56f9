import { useQuery } from '@tanstack/react-query';

import { useUserServices } from '@/hooks/session/useUserServices';
import { queryKeys } from '@/services/cache/queryKeys';
import { useDevice } from '@/services/device/DeviceContext';
import { registerInstallation } from '@/services/notifications/registerInstallation';

/** Registers the push token once per launch. As a query, it is retried by every catch-up. */
export function usePushRegistration(): void {
  const { api, storage } = useUserServices();
  const { createUuid } = useDevice();
  useQuery({
    queryKey: queryKeys.pushRegistration,
    queryFn: async () => {
      await registerInstallation(api, storage, createUuid);
      return null;
    },
    enabled: (query) => query.state.status !== 'success',
  });
}
