import { getApiUrl } from '@/services/device/getApiUrl';

import { sessionStorageKeys } from './sessionStorageKeys';

/** Returns the last `?api=URL` of this tab, or else the dev server on the page's host. */
export function getPreviewApiUrl(): string {
  const requestedUrl = new URLSearchParams(location.search).get('api');
  if (requestedUrl) {
    sessionStorage.setItem(sessionStorageKeys.apiUrl, requestedUrl);
  }
  return sessionStorage.getItem(sessionStorageKeys.apiUrl) ?? getApiUrl({ hostUri: location.host });
}
