import { createStore, type StoreApi } from 'zustand';

import type { Notification } from '@/services/api/generated';
import type { DeviceServices, RealtimeSocket } from '@/services/device/DeviceServices';

export type NotificationStore = StoreApi<{ notification?: Notification }>;

/** Returns a store of the newest notification that arrived while the app was in the foreground. */
export function createNotificationStore(
  socket: RealtimeSocket,
  { lifecycle }: DeviceServices,
): NotificationStore {
  const store: NotificationStore = createStore(() => ({}));
  socket.on('notification:new', (notification: Notification) => {
    if (lifecycle.isForeground()) {
      store.setState({ notification });
    }
  });
  return store;
}
