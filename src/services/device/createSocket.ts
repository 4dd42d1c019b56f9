import { io } from 'socket.io-client';

import type { RealtimeSocket } from './DeviceServices';

export function createSocket(url: string, sessionToken: string): RealtimeSocket {
  return io(url, {
    transports: ['websocket'],
    autoConnect: false,
    // By default, sockets with the same `url` share a connection, which would outlive a session.
    forceNew: true,
    auth: { token: sessionToken },
  });
}
