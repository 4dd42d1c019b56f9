import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { DeviceSettingsStore } from '@/services/session/deviceSettings';

export const DeviceSettingsContext = createContext<DeviceSettingsStore | null>(null);

export function useDeviceSettings(): DeviceSettingsStore {
  return useRequiredContext(DeviceSettingsContext, 'DeviceSettingsContext');
}
