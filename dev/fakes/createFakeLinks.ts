import type { Links } from '@/services/device/DeviceServices';
import { createEmitter } from '@/utils/createEmitter';

export interface FakeLinks extends Links {
  /** Sets the URL that launches the app. Call it before rendering. */
  setInitialUrl: (url: string) => void;
  /** Delivers `url` to the running app. */
  receiveUrl: (url: string) => void;
  /** The URLs that the app has opened, oldest first. `openSettings` adds `app-settings:`. */
  openedUrls: string[];
}

export function createFakeLinks(): FakeLinks {
  const incomingUrls = createEmitter<string>();
  const openedUrls: string[] = [];
  let initialUrl: string | null = null;

  async function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
  }

  return {
    getInitialUrl: async () => initialUrl,
    subscribe: incomingUrls.subscribe,
    openUrl,
    openSettings: () => openUrl('app-settings:'),
    setInitialUrl: (url) => {
      initialUrl = url;
    },
    receiveUrl: incomingUrls.emit,
    openedUrls,
  };
}
