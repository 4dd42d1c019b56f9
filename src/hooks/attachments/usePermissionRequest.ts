import { useState } from 'react';

import { useDevice } from '@/services/device/DeviceContext';
import type { PermissionName } from '@/services/device/media/MediaServices';

interface PermissionRequest {
  /** Reports whether all are granted. The first one that is denied opens the explainer. */
  requestPermissions: (...names: PermissionName[]) => Promise<boolean>;
  explainerProps: { permission: PermissionName | undefined; onClose: () => void };
}

export function usePermissionRequest(): PermissionRequest {
  const { requestPermission } = useDevice();
  const [deniedName, setDeniedName] = useState<PermissionName>();
  return {
    requestPermissions: async (...names) => {
      for (const name of names) {
        if (!(await requestPermission(name))) {
          setDeniedName(name);
          return false;
        }
      }
      return true;
    },
    explainerProps: { permission: deniedName, onClose: () => setDeniedName(undefined) },
  };
}
