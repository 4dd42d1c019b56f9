import type { Page } from '@playwright/test';
import { truncate, writeFile } from 'node:fs/promises';

import {
  buildPdf,
  chooseFiles,
  denyPermissions,
  holdVoiceButton,
  imagePath,
} from '../support/playwright/attachments';
import { capture, captureWithText } from '../support/playwright/capture';
import { holdTimers } from '../support/playwright/holdTimers';
import { getButton } from '../support/playwright/locators';
import { openChat } from '../support/playwright/conversation';
import { expect, test } from '../support/playwright/fixtures';
import { longPressElement } from '../support/playwright/gestures';

/** The controls of a playing video fade out, and fade in again at its end. */
async function pauseVideo(page: Page) {
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('videoWidth', 360);
  await video.evaluate((element: HTMLVideoElement) => element.pause());
}

test('attachment sheet, permissions and uploads', async ({ openApp, apiUrl }) => {
  const page = await openChat(await openApp({ user: 'lena' }), 'Priya Nair');
  await denyPermissions(page, ['photos', 'microphone']);
  await getButton(page, 'Attach').click();
  await expect(getButton(page, 'Photo')).toBeVisible();
  await capture(page, 'attachments-sheet');
  await getButton(page, 'Photo').click();
  await expect(getButton(page, 'Choose photos')).toBeVisible();
  await capture(page, 'attachments-photo-source');
  await getButton(page, 'Choose photos').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await capture(page, 'attachments-photos-denied');
  await getButton(page, 'Not now').click();
  for (const permission of ['microphone', 'camera']) {
    await denyPermissions(page, [permission]);
    await getButton(page, 'Record video').click();
    await expect(getButton(page, 'Open Settings')).toBeVisible();
    await capture(page, `attachments-${permission}-denied`);
    await getButton(page, 'Not now').click();
  }

  const stalledChunk = new Promise((resolve) =>
    page.route(`${apiUrl}/attachments/*offset=2097152`, resolve, { times: 1 }),
  );
  await chooseFiles(
    page,
    ['Attach', 'File'],
    buildPdf('kickoff-notes.pdf', Buffer.alloc(3_400_000)),
  );
  await chooseFiles(page, ['Attach', 'Photo', 'Choose photos'], imagePath);
  await expect(getButton(page, 'Cancel upload')).toHaveCount(2);
  const route = await stalledChunk;
  await capture(page, 'attachments-uploading');
  await getButton(page, 'Cancel upload').last().click();
  await page.route(`${apiUrl}/attachments/*offset=*`, (chunkRoute) =>
    chunkRoute.fulfill({ status: 507, json: { code: 'storage_full' } }),
  );
  await route.abort();
  await expect(page.getByText(/no room for new files/)).toBeVisible();
  await capture(page, 'attachments-upload-failed');
  await getButton(page, 'Retry').click();
  await page.unrouteAll();

  const largeFilePath = test.info().outputPath('footage.zip');
  await writeFile(largeFilePath, '');
  await truncate(largeFilePath, 120 * 1024 * 1024);
  await holdTimers(page);
  await chooseFiles(page, ['Attach', 'File'], largeFilePath);
  await expect(page.getByText(/^Files can be up to 100 MB/).first()).toBeVisible();
  await capture(page, 'attachments-too-large');
});

test('voice messages', async ({ openApp, apiUrl }) => {
  const page = await openChat(await openApp({ user: 'lena' }), 'Priya Nair');
  await capture(page, 'attachments-voice-and-file');
  await page.route(`${apiUrl}/downloads/*`, (route) => route.abort());
  await getButton(page, 'Play voice message').click();
  await captureWithText(page, 'Can’t play', 'attachments-voice-error');
  await page.unrouteAll();
  await getButton(page, 'Play voice message').click();
  await getButton(page, 'Pause voice message').click();
  await page.getByRole('slider').tap();
  await getButton(page, 'Speed 1×').click();
  await capture(page, 'attachments-voice-paused');

  const touch = await holdVoiceButton(page);
  await capture(page, 'attachments-voice-holding');
  await touch.moveTouch('y', -90);
  await touch.endTouch('touchEnd');
  await expect(getButton(page, 'Delete recording')).toBeVisible();
  await capture(page, 'attachments-voice-locked');
  await getButton(page, 'Priya Nair').click();
  await expect(getButton(page, 'Media, files and docs')).toBeVisible();
  await getButton(page, 'Back').click();
  await capture(page, 'attachments-voice-stopped');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Discard')).toBeVisible();
  await capture(page, 'attachments-voice-discard');
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Chats' })).toBeVisible();
});

test('video messages', async ({ openApp }) => {
  const page = await openChat(await openApp({ user: 'lena' }), 'Yuki Sato');
  await getButton(page, 'Record video').click();
  await expect(getButton(page, 'Start recording')).toBeEnabled();
  await capture(page, 'attachments-video-camera');
  await getButton(page, 'Start recording').click();
  await expect(getButton(page, 'Stop recording')).toBeEnabled();
  await capture(page, 'attachments-video-recording');
  await getButton(page, 'Stop recording').click();
  await pauseVideo(page);
  await capture(page, 'attachments-video-review');
  await getButton(page, 'Send video').click();
  await expect(page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  await capture(page, 'attachments-video-bubble');
  await getButton(page, 'Play video').click();
  await pauseVideo(page);
  await capture(page, 'attachments-video-player');
  await page.locator('video').dispatchEvent('error');
  await captureWithText(page, 'This video didn’t load', 'attachments-video-error');
});

test('shared items and the photo viewer', async ({ openApp, apiUrl }) => {
  const page = await openApp({ user: 'lena' });
  await page.route(`${apiUrl}/downloads/*`, (route) => route.abort());
  const stalledList = new Promise((resolve) =>
    page.route(`${apiUrl}/conversations/*/shared-items*`, resolve, { times: 1 }),
  );
  await openChat(page, 'Launch team');
  await chooseFiles(page, ['Attach', 'Photo', 'Choose photos'], [imagePath]);
  await getButton(page, 'Launch team').click();
  await getButton(page, 'Media, files and docs').click();
  const route = await stalledList;
  await capture(page, 'attachments-shared-loading');
  await route.abort();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'attachments-shared-error');
  await page.getByRole('radio', { name: 'Files' }).click();
  await expect(page.getByText('No files yet')).toBeVisible();
  await capture(page, 'attachments-shared-empty');

  await page.getByRole('radio', { name: 'Media' }).click();
  const demoPhoto = page.getByRole('button', { name: /^Photo, Yuki/ });
  await demoPhoto.click();
  await expect(page.getByText('This photo didn’t load')).toBeVisible();
  await capture(page, 'attachments-viewer-error');
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('img', { name: 'product-photo.jpg' })).toBeVisible();
  await capture(page, 'attachments-viewer');
  await getButton(page, 'Back').click();
  await capture(page, 'attachments-shared-media');
  await demoPhoto.click();
  await getButton(page, 'Show in chat').click();
  await expect(page.getByTestId('highlighted-message')).toBeVisible();
  await expect(page.getByTestId('highlighted-message')).toBeHidden();
  await capture(page, 'attachments-photo-bubble');
});

test('a photo that is deleted while its viewer is open', async ({ openApp }) => {
  const senderPage = await openChat(await openApp({ user: 'yuki' }), 'Lena Fischer');
  await chooseFiles(senderPage, ['Attach', 'Photo', 'Choose photos'], imagePath);
  const page = await openChat(await openApp({ user: 'lena' }), 'Yuki Sato');
  await getButton(page, 'View photo').click();
  await expect(getButton(page, 'Share')).toBeVisible();

  await longPressElement(getButton(senderPage, 'View photo'));
  await getButton(senderPage, 'Delete').click();
  await senderPage.getByRole('button', { name: /^Delete \w+$/ }).click();

  await captureWithText(page, 'This photo is no longer available', 'attachments-viewer-removed');
});

test('shared files and the profile photo', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await chooseFiles(page, ['Change profile photo', 'Choose a photo'], imagePath);
  const photo = getButton(page, 'Change profile photo').locator('img');
  await expect(photo).toBeVisible();
  await getButton(page, 'Change profile photo').click();
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await capture(page, 'attachments-profile-photo');
  await getButton(page, 'Remove photo').click();
  await expect(photo).toBeHidden();

  await openChat(page, 'Priya Nair');
  await getButton(page, 'Priya Nair').click();
  await getButton(page, 'Media, files and docs').click();
  await page.getByRole('radio', { name: 'Files' }).click();
  await expect(getButton(page, 'Vendor agreement.pdf')).toBeVisible();
  await capture(page, 'attachments-shared-files');
});
