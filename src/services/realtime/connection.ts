import { createStore, type StoreApi } from 'zustand';

import { applyServerEvent } from '@/services/cache/applyServerEvent';
import type { CacheContext } from '@/services/cache/CacheContext';
import { queryKeys } from '@/services/cache/queryKeys';
import { refreshQueries } from '@/services/cache/refreshQueries';
import { socketEventTypes } from '@/services/cache/ServerEvent';
import type { DeviceServices, RealtimeSocket, Unsubscribe } from '@/services/device/DeviceServices';
import { createTimer } from '@/services/device/createTimer';

const catchUpIntervalMs = 60_000;
const reconnectDelayMs = 5000;
/** A phone drops its socket in the background. Reconnecting within this time shows no banner. */
const offlineDelayMs = 2000;

interface ConnectionState {
  /** Whether the device has a network. */
  hasNetwork: boolean;
  status: 'connecting' | 'connected' | 'offline';
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({ hasNetwork: false, status: 'connecting' }));
}

/** Applies socket events, and catches up on reconnect, on foreground and once a minute. */
export function startConnection(
  store: ConnectionStore,
  socket: RealtimeSocket,
  cache: CacheContext,
  { clock, connectivity, lifecycle }: DeviceServices,
): Unsubscribe {
  const catchUpTimer = createTimer(clock);
  const reconnectTimer = createTimer(clock);
  const offlineTimer = createTimer(clock);

  function catchUp(): void {
    if (lifecycle.isForeground() && store.getState().hasNetwork) {
      void refreshQueries(cache.queryClient);
    }
    catchUpTimer.start(catchUp, catchUpIntervalMs);
  }

  function connectIfOnline(): void {
    if (store.getState().hasNetwork) {
      socket.connect();
    }
  }

  // Socket.IO does not reconnect after the server closed or refused the socket. If the session
  // has ended, the profile request gets the 401 that signs the user out.
  function recoverFromRejection(): void {
    void refreshQueries(cache.queryClient, queryKeys.profile);
    reconnectTimer.start(connectIfOnline, reconnectDelayMs);
  }

  for (const type of socketEventTypes) {
    socket.on(type, (payload: never) => applyServerEvent(cache, { type, payload }));
  }
  socket.on('connect', () => {
    offlineTimer.cancel();
    store.setState({ status: 'connected' });
    catchUp();
  });
  socket.on('connect_error', () => {
    store.setState({ status: 'offline' });
    recoverFromRejection();
  });
  socket.on('disconnect', (reason: string) => {
    store.setState({ status: 'connecting' });
    offlineTimer.start(() => store.setState({ status: 'offline' }), offlineDelayMs);
    if (reason === 'io server disconnect') {
      recoverFromRejection();
    }
  });

  const unsubscribeFromConnectivity = connectivity.subscribe((hasNetwork) => {
    if (hasNetwork) {
      store.setState({ hasNetwork });
      socket.connect();
    } else {
      socket.disconnect();
      store.setState({ hasNetwork, status: 'offline' });
    }
  });
  const unsubscribeFromLifecycle = lifecycle.subscribe((isForeground) => {
    if (isForeground) {
      connectIfOnline();
      catchUp();
    }
  });
  catchUpTimer.start(catchUp, catchUpIntervalMs);

  return () => {
    unsubscribeFromConnectivity();
    unsubscribeFromLifecycle();
    socket.disconnect();
    for (const timer of [catchUpTimer, reconnectTimer, offlineTimer]) {
      timer.cancel();
    }
  };
}
