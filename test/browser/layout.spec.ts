import type { Locator, Page } from '@playwright/test';

import { getMessage, openChat, sendText } from '../support/playwright/conversation';
import { pasteText, selectCell, tapButtons } from '../support/playwright/docs';
import { expect, test } from '../support/playwright/fixtures';
import { longPressElement } from '../support/playwright/gestures';
import { holdTimers } from '../support/playwright/holdTimers';
import { getButton } from '../support/playwright/locators';
import { emulateFontScale, smallPhone } from '../support/playwright/phones';
import { openTask } from '../support/playwright/taskInteractions';
import { waitForStableLayout } from '../support/playwright/waitForStableLayout';

/** Deadline labels differ in width by weekday. On a Monday, "Next Monday" gets a row of its own. */
const tuesday = '2027-01-12T14:41:00.000Z';

/** The size in px by which the content of `locator` exceeds its box. */
function getOverflow(locator: Locator) {
  return locator.evaluate((element) => ({
    x: element.scrollWidth - element.clientWidth,
    y: element.scrollHeight - element.clientHeight,
  }));
}

async function getTop(locator: Locator) {
  return locator.evaluate((element) => Math.round(element.getBoundingClientRect().top));
}

async function getBottom(locator: Locator) {
  return locator.evaluate((element) => Math.round(element.getBoundingClientRect().bottom));
}

/** Sends a message and copies it. The resulting snackbar does not expire. */
async function copyNewMessage(page: Page) {
  await sendText(page, 'See you at nine');
  const message = getMessage(page, /^See you at nine/);
  await waitForStableLayout(page);
  await longPressElement(message);
  await holdTimers(page);
  await getButton(page, 'Copy').click();
  const snackbar = page.getByRole('status').filter({ hasText: 'Copied' });
  await expect(snackbar).toBeVisible();
  await waitForStableLayout(page);
  return { message, snackbar };
}

test('the preview scales each text up to its own limit', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });

  await emulateFontScale(page, 2);

  await expect(page.getByRole('heading', { name: 'Feed' })).toHaveCSS('font-size', '39.2px');
  await expect(page.getByText('Mark all read')).toHaveCSS('font-size', '28px');
  await expect(page.getByText('MR', { exact: true }).first()).toHaveCSS('font-size', '14px');
});

test('task mode truncates no name and no local time at 200% text size', async ({ openApp }) => {
  const page = await openChat(await openApp({ user: 'lena', now: tuesday }), 'Marcus Reed');
  await emulateFontScale(page, 2);

  await getButton(page, 'Task mode').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Review the deck tomorrow 6pm');

  const title = page.getByRole('heading', { name: 'Marcus Reed' });
  expect(await getOverflow(title)).toEqual({ x: 0, y: 0 });
  expect(await getOverflow(page.getByText(/ for Marcus$/))).toEqual({ x: 0, y: 0 });
});

test('Accept is in view in Task detail at 200% text size', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });
  await emulateFontScale(page, 2);

  await openTask(page, 'Approve the vendor contract');

  await expect(getButton(page, 'Accept')).toBeInViewport({ ratio: 1 });
});

test('pasted rows stay in view above the snackbar', async ({ openApp }) => {
  const page = await openChat(await openApp({ user: 'lena' }), 'Marcus Reed');
  await tapButtons(page, 'Attach', 'Sheet');
  await selectCell(page, 'A12');

  await pasteText(page, 'Europe\nAmericas\nAsia');

  await expect(getButton(page, 'Undo')).toBeVisible();
  await waitForStableLayout(page);
  await expect(page.getByLabel('A14, Asia')).toBeInViewport({ ratio: 1 });
});

test('the newest message stays above a snackbar', async ({ openApp }) => {
  const page = await openChat(await openApp({ user: 'lena' }), 'Launch team');

  const { message, snackbar } = await copyNewMessage(page);

  expect(await getBottom(message)).toBeLessThan(await getTop(snackbar));
});

test('a snackbar moves above a sheet that opens later', async ({ openApp }) => {
  const page = await openChat(await openApp({ user: 'lena' }), 'Launch team');
  const { snackbar } = await copyNewMessage(page);

  await getButton(page, 'Chat options').click();

  await expect(getButton(page, 'Make task')).toBeInViewport();
  await waitForStableLayout(page);
  expect(await getBottom(snackbar)).toBeLessThan(await getTop(getButton(page, 'Make task')));
});

test('an expanded task description scrolls into view at 200% text size', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });
  await emulateFontScale(page, 2);
  await openTask(page, 'Approve the vendor contract');
  const description = page.getByRole('button', { name: /^Payment terms are now/ });

  await description.click();

  await waitForStableLayout(page);
  await expect(description).toBeInViewport({ ratio: 0.99 });
});

test('a line in the composer is as high as its buttons at 200% text size', async ({ openApp }) => {
  const page = await openChat(await openApp({ user: 'lena' }), 'Marcus Reed');

  await emulateFontScale(page, 2);

  await waitForStableLayout(page);
  const input = page.getByRole('textbox', { name: 'Message' });
  expect(await getTop(input)).toBe(await getTop(getButton(page, 'Task mode')));
});

test('a sheet moves to the top of a window that becomes too low for it', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await getButton(page, 'New task').click();
  await waitForStableLayout(page);

  await page.setViewportSize({ width: 390, height: 400 });

  await waitForStableLayout(page);
  await expect(page.getByRole('radio', { name: 'Marcus Reed' })).toBeInViewport({ ratio: 1 });
});

test('the deadline presets and the calendar button share a row at 320 dp', async ({ openApp }) => {
  const page = await openApp({ user: 'lena', now: tuesday });
  await page.setViewportSize(smallPhone.viewport);
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await getButton(page, 'New task').click();

  await page.getByRole('radio', { name: 'Tomorrow' }).click();

  const preset = page.getByRole('radio', { name: 'Tomorrow' }).locator('..');
  const calendarButton = getButton(page, 'Pick date and time');
  await expect.poll(async () => (await getTop(calendarButton)) - (await getTop(preset))).toBe(0);
});
