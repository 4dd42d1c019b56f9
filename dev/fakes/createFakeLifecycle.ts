import type { AppLifecycle } from '@/services/device/DeviceServices';
import { createEmitter } from '@/utils/createEmitter';

export interface FakeLifecycle extends AppLifecycle {
  setForeground: (isForeground: boolean) => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    setForeground: (value) => {
      isForeground = value;
      changes.emit(value);
    },
  };
}
