import type { Unsubscribe } from '@/services/device/DeviceServices';

export function subscribeToEvents(eventNames: string[], listener: () => void): Unsubscribe {
  const controller = new AbortController();
  for (const eventName of eventNames) {
    window.addEventListener(eventName, listener, { signal: controller.signal });
  }
  return () => controller.abort();
}
