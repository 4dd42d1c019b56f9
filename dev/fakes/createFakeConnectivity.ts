import type { Connectivity } from '@/services/device/DeviceServices';
import { createEmitter } from '@/utils/createEmitter';

export interface FakeConnectivity extends Connectivity {
  /** Changes the reported state only: it blocks no request and closes no socket. */
  setOnline: (isOnline: boolean) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe: (listener) => {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setOnline: (value) => {
      isOnline = value;
      changes.emit(value);
    },
  };
}
