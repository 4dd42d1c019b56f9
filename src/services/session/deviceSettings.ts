import type { StoreApi } from 'zustand';

import type { AppearanceName, KeyValueStorage } from '@/services/device/DeviceServices';

import { loadPersistedStore } from './loadPersistedStore';

/** The settings that belong to the device, not to a user. They survive a sign-out. */
export type DeviceSettingsStore = StoreApi<{
  appearance: AppearanceName;
  /** Stored, because the system may terminate the app while the user reads the email. */
  isResettingPassword: boolean;
}>;

export function loadDeviceSettings(storage: KeyValueStorage): Promise<DeviceSettingsStore> {
  return loadPersistedStore(storage, 'settings', {
    appearance: 'system' as AppearanceName,
    isResettingPassword: false,
  });
}
