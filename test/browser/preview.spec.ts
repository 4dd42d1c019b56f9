import { expect, test } from '../support/playwright/fixtures';

test('keeps the session and the API address when the page loads again', async ({
  openApp,
  apiUrl,
}) => {
  const page = await openApp({ user: 'lena' });
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();

  await page.goto('/', { waitUntil: 'commit' });

  const response = await page.waitForResponse(`${apiUrl}/workspaces`);
  expect(response.status()).toBe(200);
});

test('shows the Offline banner when the browser goes offline', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();

  await page.context().setOffline(true);

  await expect(page.getByRole('status').getByText('Offline')).toBeVisible();
});
