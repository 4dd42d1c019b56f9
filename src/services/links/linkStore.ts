import { createStore, type StoreApi } from 'zustand';

import type { DeviceServices, Unsubscribe } from '@/services/device/DeviceServices';
import { parseLink, type AppLink } from '@/utils/links/parseLink';

/**
 * Holds the newest link until it is opened, across a sign-in and a change of workspace. A sign-in
 * link has its own field, so that it does not replace the link that waits for that sign-in.
 */
export type LinkStore = StoreApi<{ link?: AppLink; signInToken?: string }>;

export function createLinkStore(): LinkStore {
  return createStore(() => ({}));
}

/** Stores the URL that launched the app, and every later one. */
export function receiveLinks(
  store: LinkStore,
  { links, crashReporter }: DeviceServices,
): Unsubscribe {
  function storeUrl(url: string | null): void {
    const link = url && parseLink(url);
    if (link) {
      store.setState(link.type === 'signIn' ? { signInToken: link.token } : { link });
    }
  }

  links.getInitialUrl().then(storeUrl, crashReporter.recordError);
  return links.subscribe(storeUrl);
}
