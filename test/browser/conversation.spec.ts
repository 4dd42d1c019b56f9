import type { Page } from '@playwright/test';

import {
  createDirectChat,
  createTeam,
  createWriteQuery,
  listMessages,
  sendMessage,
} from '../support/apiFactories';
import { getChatRow } from '../support/playwright/chatList';
import {
  getMessage,
  getMessageList,
  openChat,
  scrollMessages,
} from '../support/playwright/conversation';
import { expect, test } from '../support/playwright/fixtures';
import { swipeElement } from '../support/playwright/gestures';
import { holdTimers } from '../support/playwright/holdTimers';
import { getButton } from '../support/playwright/locators';
import { findDisplayedTexts, measureTap } from '../support/playwright/measureTap';
import { smallPhone } from '../support/playwright/phones';
import { waitForStableLayout } from '../support/playwright/waitForStableLayout';
import { createDeferred } from '../support/promises';

test.use({ hasDemoContent: false });

/** Every third message is longer, so that the rows differ in height. */
function formatBody(position: number) {
  return position % 3 === 0
    ? `Note ${position} is long enough to need a second line in its bubble`
    : `Note ${position}`;
}

/** Ben sends `messageCount` messages, and Ada has read `readCount` of them. */
async function createHistory(messageCount: number, readCount = messageCount) {
  const { ada, ben } = await createTeam();
  const { id: conversationId } = await createDirectChat(ben, ada);
  const messages = [];
  for (let position = 1; position <= messageCount; position += 1) {
    messages.push(await sendMessage(ben, conversationId, formatBody(position)));
  }
  await ada.api.markConversationRead({
    path: { conversationId },
    query: createWriteQuery(),
    body: { lastReadAt: messages[readCount - 1]!.createdAt },
  });
  return { ada, ben, conversationId, messages };
}

async function getMessageTop(page: Page, position: number) {
  return (await getMessage(page, formatBody(position)).boundingBox())!.y;
}

/** Returns once the message's highlight has ended. */
async function openSearchResult(page: Page, position: number) {
  await getButton(page, 'Search this chat').click();
  await page.getByRole('searchbox').fill(formatBody(position));
  const releaseTimers = await holdTimers(page, 'highlightEnd');
  await page.getByRole('button', { name: new RegExp(`${formatBody(position)}$`) }).click();
  await expect(page.getByTestId('highlighted-message')).toContainText(formatBody(position));
  await releaseTimers();
  await expect(page.getByTestId('highlighted-message')).toBeHidden();
}

async function expectCentered(page: Page, position: number) {
  const list = (await getMessageList(page).boundingBox())!;
  await expect
    .poll(async () => Math.abs((await getMessageTop(page, position)) - list.y - list.height / 2))
    .toBeLessThan(30);
}

test('the first frame of a cached chat has every message in its final position', async ({
  openApp,
}) => {
  const { ada } = await createHistory(40);
  const page = await openChat(await openApp({ user: ada }), 'Ben Brooks');
  await getButton(page, 'Back').click();

  const { frameCount, displayedTexts } = await measureTap(getChatRow(page, 'Ben Brooks'), 'Note 3');

  expect(frameCount).toBe(1);
  expect(displayedTexts).toEqual(await findDisplayedTexts(page, 'Note 3'));
});

for (const messageCount of [9, 40]) {
  test(`a list of ${messageCount} messages stays at its end when it shrinks`, async ({
    openApp,
  }) => {
    const { ada, ben, conversationId } = await createHistory(messageCount - 1);
    const page = await openChat(await openApp({ user: ada }), 'Ben Brooks');
    await sendMessage(ben, conversationId, 'This line wraps on a small phone\n'.repeat(3));
    await expect(getMessage(page, /^This line wraps/)).toBeInViewport({ ratio: 1 });
    await waitForStableLayout(page);

    await page.setViewportSize(smallPhone.viewport);
    await waitForStableLayout(page);

    await expect(getMessage(page, /^This line wraps/)).toBeInViewport({ ratio: 1 });
  });
}

test('a swipe to the right replies, unless it is short', async ({ openApp }) => {
  const { ada, ben, conversationId, messages } = await createHistory(2);
  const page = await openChat(await openApp({ user: ada }), 'Ben Brooks');

  await swipeElement(getMessage(page, 'Note 1'), 90);
  await swipeElement(getMessage(page, 'Note 2'), 30);
  await page.getByRole('textbox', { name: 'Message' }).fill('On it');
  await getButton(page, 'Send').click();

  await expect(getButton(page, 'Reply to Ben Brooks: Note 1')).toBeVisible();
  await expect(getMessageList(page).getByRole('img', { name: 'Sent' })).toBeVisible();
  expect((await listMessages(ben, conversationId)).at(-1)?.replyTo?.id).toBe(messages[0]!.id);
});

for (const { direction, readCount, distanceDp, edgePosition, nextPosition } of [
  { direction: 'before', readCount: 110, distanceDp: -500, edgePosition: 62, nextPosition: 58 },
  { direction: 'after', readCount: 30, distanceDp: 500, edgePosition: 53, nextPosition: 59 },
]) {
  test(`loading the page ${direction} keeps the messages in position`, async ({ openApp }) => {
    const { ada } = await createHistory(110, readCount);
    const page = await openApp({ user: ada });
    const pageRelease = createDeferred();
    await page.route(new RegExp(`/messages\\?${direction}=`), async (route) => {
      await pageRelease.promise;
      await route.continue();
    });
    await openChat(page, 'Ben Brooks');
    await expect(getMessage(page, formatBody(Math.min(readCount + 1, 110)))).toBeInViewport();
    await expect(async () => {
      await scrollMessages(page, distanceDp);
      await expect(getMessageList(page).getByRole('progressbar')).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
    const expectedTop = await getMessageTop(page, edgePosition);

    pageRelease.resolve();
    await expect(getMessageList(page).getByRole('progressbar')).toBeHidden();
    await waitForStableLayout(page);

    expect(await getMessageTop(page, edgePosition)).toBe(expectedTop);
    await scrollMessages(page, distanceDp);
    await expect(getMessage(page, formatBody(nextPosition))).toBeInViewport();
  });
}

test('a search result opens at its old message, also a second time', async ({ openApp }) => {
  const { ada } = await createHistory(200);
  const page = await openChat(await openApp({ user: ada }), 'Ben Brooks');

  for (let attempt = 1; attempt <= 2; attempt += 1) {
    await openSearchResult(page, 41);
    await expectCentered(page, 41);

    await getButton(page, 'Jump to latest').click();
    await expect(getMessage(page, 'Note 200')).toBeInViewport();
    await expect(getButton(page, 'Jump to latest')).toBeHidden();
  }
});

test('a search result near the start of the loaded page is centered', async ({ openApp }) => {
  const { ada } = await createHistory(110);
  const page = await openChat(await openApp({ user: ada }), 'Ben Brooks');

  await openSearchResult(page, 64);

  await expectCentered(page, 64);
});

test('the failure of an older page covers no message', async ({ openApp }) => {
  const { ada } = await createHistory(60);
  const page = await openApp({ user: ada });
  await page.route(/\/messages\?before=/, (route) => route.abort());
  await openChat(page, 'Ben Brooks');
  const retryButton = getButton(page, 'Couldn’t load more · Retry');

  await expect(async () => {
    await scrollMessages(page, -1000);
    await expect(retryButton).toBeInViewport({ ratio: 1, timeout: 100 });
  }).toPass({ intervals: [0] });

  const { y, height } = (await retryButton.boundingBox())!;
  expect(await getMessageTop(page, 12)).toBeGreaterThan(y + height);
});

test('the list follows new messages only while it is at the bottom', async ({ openApp }) => {
  const { ada, ben, conversationId } = await createHistory(40);
  const page = await openChat(await openApp({ user: ada }), 'Ben Brooks');
  await sendMessage(ben, conversationId, 'Line\n'.repeat(10));
  await sendMessage(ben, conversationId, 'First arrival');
  await expect(getMessage(page, 'First arrival')).toBeInViewport({ ratio: 1 });
  await expect
    .poll(
      async () =>
        (await ada.api.getConversation({ path: { conversationId } })).data.summary.unreadCount,
    )
    .toBe(0);

  await scrollMessages(page, -600);
  const expectedTop = await getMessageTop(page, 27);
  await sendMessage(ben, conversationId, 'Second arrival');
  await expect(getButton(page, 'Jump to latest, 1 unread')).toBeVisible();
  expect(await getMessageTop(page, 27)).toBe(expectedTop);

  await getButton(page, 'Jump to latest, 1 unread').click();
  await expect(getMessage(page, 'Second arrival')).toBeInViewport({ ratio: 1 });
});

test('a new message fades in', async ({ openApp }) => {
  const { ada, ben, conversationId } = await createHistory(2);
  const page = await openChat(await openApp({ user: ada }), 'Ben Brooks');
  const animatedTexts = await getMessageList(page).evaluateHandle((list) => {
    const texts: string[] = [];
    list.addEventListener('animationstart', ({ target }) =>
      texts.push((target as Element).textContent),
    );
    return texts;
  });

  await sendMessage(ben, conversationId, 'Arrival');

  await expect.poll(() => animatedTexts.jsonValue()).toEqual([expect.stringMatching(/^Arrival/)]);
});

test('the list stops at the divider of messages that arrive in the background', async ({
  openApp,
}) => {
  const { ada, ben, conversationId } = await createHistory(20);
  const page = await openChat(await openApp({ user: ada }), 'Ben Brooks');
  await page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  });

  for (let position = 21; position <= 50; position += 1) {
    await sendMessage(ben, conversationId, formatBody(position));
  }

  await expect(getButton(page, 'Jump to latest, 30 unread')).toBeVisible();
  await expect(page.getByText('30 unread messages')).toBeInViewport();
});

test('"Read more" keeps the start of the text in view', async ({ openApp }) => {
  const { ada, ben, conversationId } = await createHistory(10);
  await sendMessage(ben, conversationId, 'Line\n'.repeat(60));
  const page = await openChat(await openApp({ user: ada }), 'Ben Brooks');
  await expect(getButton(page, 'Read more')).toBeInViewport();
  const expectedTop = await getMessageTop(page, 10);

  await getButton(page, 'Read more').click();

  await expect(getButton(page, 'Jump to latest')).toBeVisible();
  expect(await getMessageTop(page, 10)).toBe(expectedTop);
});
