import { expect, type Page } from '@playwright/test';

import { holdTimers } from './holdTimers';

/**
 * Returns the banner that `causeNotification` causes, and keeps it from timing out. The cause is
 * repeated, because a notification is lost until the app has connected and registered. The test
 * needs `hasNotifications`.
 */
export async function showBanner(page: Page, causeNotification: () => Promise<unknown>) {
  const banner = page.getByRole('button', { name: /^Notification/ });
  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
  await holdTimers(page);
  await expect(async () => {
    await causeNotification();
    await expect(banner).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });
  return banner;
}
