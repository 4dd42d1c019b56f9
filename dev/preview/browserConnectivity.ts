import type { Connectivity } from '@/services/device/DeviceServices';

import { subscribeToEvents } from './subscribeToEvents';

export const browserConnectivity: Connectivity = {
  subscribe: (listener) => {
    listener(navigator.onLine);
    return subscribeToEvents(['online', 'offline'], () => listener(navigator.onLine));
  },
};
