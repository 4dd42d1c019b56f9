import type { Page } from '@playwright/test';

import {
  createSignInLink,
  createWriteQuery,
  getEmailedCode,
  getEmailedLink,
} from '../support/apiFactories';
import { getField, openLink, openProfile } from '../support/playwright/accountInteractions';
import { capture, captureWithText } from '../support/playwright/capture';
import { expect, test } from '../support/playwright/fixtures';
import { getButton } from '../support/playwright/locators';
import { logInDemoUser } from '../support/playwright/logInDemoUser';

async function dismissSheet(page: Page) {
  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 20 } });
}

test('signing in and signing up', async ({ openApp, apiUrl }) => {
  const page = await openApp();
  await captureWithText(page, 'New here?', 'accounts-sign-in');
  await getField(page, 'Email').fill('lena@example.com');
  await getField(page, 'Password').fill('not her password');
  await page.context().setOffline(true);
  await getButton(page, 'Sign in').click();
  await captureWithText(page, 'We can’t reach the server', 'accounts-sign-in-unreachable');
  await openLink(page, 'baton://sign-in?token=UNKNOWN');
  await captureWithText(page, 'We couldn’t sign you in', 'accounts-link-unreachable');
  await page.context().setOffline(false);
  await getButton(page, 'Try again').click();
  await captureWithText(page, 'This link doesn’t work', 'accounts-link-invalid');
  await getButton(page, 'Back').click();

  await getButton(page, 'Create an account').click();
  await captureWithText(page, 'Already have an account?', 'accounts-sign-up');
  await getField(page, 'Password').fill('short');
  await getButton(page, 'Create account').click();
  await captureWithText(page, 'Enter your name.', 'accounts-sign-up-invalid');

  await page.route(
    `${apiUrl}/auth/magic/verify`,
    (route) => route.fulfill({ status: 422, json: { code: 'link_expired' } }),
    { times: 1 },
  );
  await openLink(page, 'baton://sign-in?token=EXPIRED');
  await captureWithText(page, 'This link has expired', 'accounts-link-expired');
  await getField(page, 'Email').fill('nora@example.com');
  await getButton(page, 'Email me a new link').click();
  await getField(page, 'Code').pressSequentially('482');
  await capture(page, 'accounts-check-email');
  const code = await getEmailedCode('nora@example.com');
  await getField(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await captureWithText(page, 'That code is not right', 'accounts-wrong-code');

  await getButton(page, 'Send a new email').click();
  await expect(page.getByText('We sent a new email')).toBeVisible();
  const link = await getEmailedLink('nora@example.com');
  await openLink(page, link);
  await captureWithText(page, 'Welcome to Baton', 'accounts-setup-name');
  await captureWithText(
    await openApp({ link }),
    'This link was already used',
    'accounts-link-used',
  );
});

test('a sign-in link that is being verified', async ({ openApp, apiUrl }) => {
  const page = await openApp();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.route(`${apiUrl}/auth/magic/verify`, () => undefined);
  await openLink(page, 'baton://sign-in?token=PENDING');
  await captureWithText(page, 'Signing you in', 'accounts-link-loading');
});

test('the end of a session', async ({ openApp }) => {
  const lena = await logInDemoUser('lena');
  const page = await openApp({ user: lena, link: await createSignInLink('marcus@example.com') });
  await captureWithText(page, 'Switch account?', 'accounts-switch-account');
  await getButton(page, 'Stay signed in').click();

  await lena.api.logOut({ query: createWriteQuery() });
  await captureWithText(page, 'You were signed out', 'accounts-session-expired');
  await getButton(page, 'Forgot password?').click();
  await expect(getField(page, 'Code')).toBeFocused();
  await page.keyboard.type(await getEmailedCode(lena.email));
  await captureWithText(page, 'Set a password', 'accounts-setup-password');
  await getButton(page, 'Not now').click();
  await getButton(await openProfile(page), 'Sign out').click();
  await captureWithText(page, 'Sign out?', 'accounts-sign-out');
});

test('the settings in Profile', async ({ openApp }) => {
  const page = await openProfile(await openApp({ user: 'lena' }));
  await captureWithText(page, 'on time', 'profile');
  await getButton(page, 'Edit profile').click();
  await captureWithText(page, 'Your name', 'profile-name');
  await dismissSheet(page);
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await captureWithText(page, 'Follows this phone', 'profile-timezone');
  await page.getByRole('searchbox').fill('new');
  await captureWithText(page, 'New York', 'profile-timezone-search');
  await page.getByRole('searchbox').fill('atlantis');
  await captureWithText(page, 'No city by that name', 'profile-timezone-empty');
  await dismissSheet(page);
  await getButton(page, 'Appearance, System').click();
  await captureWithText(page, 'Dark', 'profile-appearance');
});

test('the account actions in Profile', async ({ openApp }) => {
  const page = await openProfile(await openApp({ user: 'lena' }));
  await getButton(page, 'Change password').click();
  await captureWithText(page, 'Save password', 'profile-password');
  await dismissSheet(page);
  await getButton(page, 'Delete account').click();
  await captureWithText(page, 'Delete your account?', 'profile-delete');
  await getButton(page, 'Delete my account').click();
  await captureWithText(page, 'without an admin', 'profile-delete-last-admin');
  await getButton(page, 'Cancel').click();

  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Messages' }).click();
  await captureWithText(page, 'We can’t reach the server', 'profile-offline');
  await page.getByRole('tab', { name: 'Feed' }).click();
  await page
    .getByRole('button', { name: /^Accept / })
    .first()
    .click();
  await getButton(await openProfile(page), 'Sign out').click();
  await captureWithText(page, '1 unsent item', 'profile-sign-out-unsent');
});

test('recovery from a rendering error', async ({ openApp, apiUrl }) => {
  const page = await openProfile(await openApp({ user: 'lena' }));
  // React and the preview's crash reporter both log the error that this test provokes.
  await page.evaluate(() => {
    console.error = () => undefined;
  });
  await page.route(`${apiUrl}/me?*`, (route) => route.fulfill({ json: { updatedAt: '9999' } }));
  await page.getByRole('switch', { name: 'Mentions' }).click();
  await captureWithText(page, 'Something went wrong', 'accounts-recovery');

  await getButton(page, 'Try again').click();
  await getButton(page, 'Reload from the server').click();
  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
});
