import type { Links } from '@/services/device/DeviceServices';
import { createEmitter } from '@/utils/createEmitter';

const hashPrefix = '#link=';

/** Returns the URL after `#link=` and removes the hash, so that a reload does not open it again. */
function consumeHashUrl(): string | null {
  if (!location.hash.startsWith(hashPrefix)) {
    return null;
  }
  const url = location.hash.slice(hashPrefix.length);
  history.replaceState(null, '', location.pathname + location.search);
  return url;
}

const initialUrl = consumeHashUrl();
const incomingUrls = createEmitter<string>();

window.addEventListener('hashchange', () => {
  const url = consumeHashUrl();
  if (url) {
    incomingUrls.emit(url);
  }
});

export const browserLinks: Links = {
  getInitialUrl: async () => initialUrl,
  subscribe: incomingUrls.subscribe,
  openUrl: async (url) => {
    if (url.startsWith('baton:')) {
      incomingUrls.emit(url);
    } else {
      window.open(url, '_blank', 'noopener');
    }
  },
  openSettings: async () => window.alert("On a phone, this opens Baton's page in Settings."),
};
