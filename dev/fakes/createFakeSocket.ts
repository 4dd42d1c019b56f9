import type { RealtimeSocket } from '@/services/device/DeviceServices';
import { createEmitter } from '@/utils/createEmitter';

interface SocketEvent {
  eventName: string;
  payload: unknown;
}

export interface FakeSocket extends RealtimeSocket {
  isConnected: () => boolean;
  /** Calls the listeners of `eventName`, as the server or the Socket.IO client would. */
  receiveEvent: (eventName: string, payload?: unknown) => void;
  /** The events that the app has emitted, oldest first. */
  emittedEvents: SocketEvent[];
}

/** Returns an in-process socket whose `connect` and `disconnect` events fire synchronously. */
export function createFakeSocket(): FakeSocket {
  const incomingEvents = createEmitter<SocketEvent>();
  const emittedEvents: SocketEvent[] = [];
  let isConnected = false;

  function receiveEvent(eventName: string, payload?: unknown): void {
    incomingEvents.emit({ eventName, payload });
  }

  return {
    connect: () => {
      if (!isConnected) {
        isConnected = true;
        receiveEvent('connect');
      }
    },
    disconnect: () => {
      if (isConnected) {
        isConnected = false;
        receiveEvent('disconnect', 'io client disconnect');
      }
    },
    on: (eventName, listener) => {
      incomingEvents.subscribe((event) => {
        if (event.eventName === eventName) {
          listener(event.payload as never);
        }
      });
    },
    emit: (eventName, payload) => {
      emittedEvents.push({ eventName, payload });
    },
    isConnected: () => isConnected,
    receiveEvent,
    emittedEvents,
  };
}
