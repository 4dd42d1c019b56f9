import type { Page } from '@playwright/test';

import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { createFakeTokenStorage } from '../../../dev/fakes/createFakeTokenStorage';
import { sessionStorageKeys } from '../../../dev/preview/sessionStorageKeys';
import type { TestUser } from '../apiFactories';
import { storeSession } from '../storeSession';

/** Makes the page's first load start with `user` signed in. */
export async function storeBrowserSession(page: Page, user: TestUser): Promise<void> {
  const storage = createFakeStorage();
  await storeSession({ storage, tokenStorage: createFakeTokenStorage() }, user);
  const items = { [sessionStorageKeys.sessionToken]: user.session.token };
  for (const key of await storage.getAllKeys()) {
    items[key] = (await storage.getItem(key))!;
  }

  await page.addInitScript((initialItems) => {
    // This script also runs on about:blank, and on a reload, which must not undo a sign-out.
    if (location.protocol === 'http:' && sessionStorage.length === 0) {
      Object.assign(sessionStorage, initialItems);
    }
  }, items);
}
