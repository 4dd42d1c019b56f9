import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useDevice } from '@/services/device/DeviceContext';

/** Reports whether the caller's screen is focused while the app is in the foreground. */
export function useIsOnScreen(): boolean {
  const { lifecycle } = useDevice();
  const isForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
  return useIsFocused() && isForeground;
}
