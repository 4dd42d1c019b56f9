import { readFile } from 'node:fs/promises';

import { buildPdf, chooseFiles, holdVoiceButton } from '../support/playwright/attachments';
import { getButton } from '../support/playwright/locators';
import { openChat } from '../support/playwright/conversation';
import { expect, test } from '../support/playwright/fixtures';
import { swipeElement } from '../support/playwright/gestures';

test('a file, a voice message and a video open on the other phone', async ({ openApp }) => {
  const sender = await openChat(await openApp({ user: 'lena' }), 'Yuki Sato');
  const fileName = 'Größe रिपोर्ट 50%.pdf';
  await chooseFiles(
    sender,
    ['Attach', 'File'],
    [buildPdf(fileName, Buffer.from('first')), buildPdf(fileName, Buffer.from('second'))],
  );
  await (await holdVoiceButton(sender)).endTouch('touchEnd');
  for (const name of [
    'Record video',
    'Use front camera',
    'Start recording',
    'Stop recording',
    'Send video',
  ]) {
    await getButton(sender, name).click();
  }

  const recipient = await openChat(await openApp({ user: 'yuki' }), 'Lena Fischer');
  for (const [index, expectedContent] of ['first', 'second'].entries()) {
    const downloadEvent = recipient.waitForEvent('download');
    await getButton(recipient, `Open ${fileName}`)
      .filter({ hasText: `${5 + index} B` })
      .click();
    const download = await downloadEvent;
    expect(await readFile(await download.path(), 'utf8')).toBe(expectedContent);
  }
  // The recording lasts a second, so without a loop it could end before the assertion runs.
  await recipient.evaluate(() => {
    window.Audio = class extends Audio {
      constructor(uri?: string) {
        super(uri);
        this.loop = true;
      }
    };
  });
  await recipient.getByRole('slider').tap({ position: { x: 2, y: 20 } });
  await expect(getButton(recipient, 'Pause voice message')).toBeVisible();
  await getButton(recipient, 'Play video').click();
  await expect(recipient.locator('video')).toHaveJSProperty('videoWidth', 360);
});

test('a photo zooms with a double tap and closes with a swipe', async ({ openApp }) => {
  const page = await openChat(await openApp({ user: 'lena' }), 'Launch team');
  await getButton(page, 'Launch team').click();
  await getButton(page, 'Media, files and docs').click();
  await page.getByRole('button', { name: /^Photo, Yuki/ }).click();
  const photo = page.getByRole('img', { name: 'product-photo.jpg' });

  for (const expectedWidth of [975, 390]) {
    await photo.dblclick();
    await expect.poll(async () => (await photo.boundingBox())?.width).toBe(expectedWidth);
  }
  await swipeElement(photo, 200, 'y');

  await expect(page.getByRole('heading', { name: 'Media, files and docs' })).toBeVisible();
});
