import type { AppLifecycle } from '@/services/device/DeviceServices';

import { subscribeToEvents } from './subscribeToEvents';

export const browserLifecycle: AppLifecycle = {
  isForeground: () => !document.hidden,
  subscribe: (listener) =>
    subscribeToEvents(['visibilitychange'], () => listener(!document.hidden)),
};
