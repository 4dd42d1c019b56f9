import { createContext } from 'react';

import type { DeviceSettingsStore } from '@/services/session/deviceSettings';
import { useRequiredContext } from '@/utils/useRequiredContext';

export const DeviceSettingsContext = createContext<DeviceSettingsStore | null>(null);

export function useDeviceSettings(): DeviceSettingsStore {
  return useRequiredContext(DeviceSettingsContext, 'DeviceSettingsContext');
}
