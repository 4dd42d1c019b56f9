import {
  createDirectChat,
  createGroup,
  createTeam,
  createWriteQuery,
} from '../support/apiFactories';
import { removeParticipant } from '../support/chatFactories';
import { buildStroke, sendDoc, updateDoc } from '../support/docFactories';
import { capture } from '../support/playwright/capture';
import { getButton } from '../support/playwright/locators';
import { getMessage, openChat, scrollMessages } from '../support/playwright/conversation';
import { getWhiteboard, pasteText, selectCell, tapButtons } from '../support/playwright/docs';
import { expect, test } from '../support/playwright/fixtures';
import { swipeElement } from '../support/playwright/gestures';

test('a whiteboard', async ({ openApp }) => {
  const page = await openChat(await openApp({ user: 'lena' }), 'Launch team');
  await scrollMessages(page, -3000);
  await expect(getMessage(page, 'Edited by Yuki')).toBeVisible();
  await capture(page, 'docs-whiteboard-card');

  await tapButtons(page, 'Launch team', 'Media, files and docs');
  await page.getByRole('radio', { name: 'Docs' }).click();
  await expect(getButton(page, 'Launch flow')).toBeVisible();
  await capture(page, 'docs-shared');

  await tapButtons(page, 'Launch flow');
  await capture(page, 'docs-whiteboard');
  await page.getByRole('radio', { name: 'Orange pen' }).click();
  await page.getByRole('radio', { name: 'Thick line' }).click();
  await capture(page, 'docs-whiteboard-pen');
  await swipeElement(getWhiteboard(page), -140);
  await tapButtons(page, 'Back');
  await capture(page, 'docs-whiteboard-leave');
});

test('a sheet', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });
  await page.getByText('Send the Q1 forecast').first().click();
  await expect(getMessage(page, 'Edited by Marcus')).toBeVisible();
  await capture(page, 'docs-sheet-card');

  await tapButtons(page, 'Open sheet Q1 forecast');
  await selectCell(page, 'C3');
  await capture(page, 'docs-sheet');
  await page.keyboard.type('.5');
  await expect(page.getByLabel('C3, 410.5')).toBeVisible();
  await tapButtons(page, 'More options');
  await capture(page, 'docs-sheet-menu');
  await tapButtons(page, 'Rename');
  await capture(page, 'docs-rename');
  await tapButtons(page, 'Cancel', 'More options', 'Copy all cells');
  // The snackbar resizes the grid, which then returns to its selection unless a finger dragged it.
  await expect(page.getByText('Copied')).toBeVisible();
  await expect(page.getByText('Copied')).toBeHidden();

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 3000);
  await selectCell(page, 'B49');
  await page.mouse.wheel(3000, 0);
  await selectCell(page, 'R48');
  await tapButtons(page, 'More options', 'Paste cells at R48');
  await expect(page.getByText(/7 cells didn’t fit/)).toBeVisible();
  await expect(page.getByLabel('R50, Americas')).toBeInViewport();
  await capture(page, 'docs-sheet-paste-overflow');
});

test.describe('fresh users', () => {
  test.use({ hasDemoContent: false });

  async function openGroupWithDoc(openApp, content, title = 'Plan') {
    const team = await createTeam();
    const { id: groupId } = await createGroup(team.ben, [team.ada, team.cleo]);
    const message = await sendDoc(team.ben, groupId, content, title);
    return { ...team, groupId, message, page: await openApp({ user: team.ada }) };
  }

  test('new and offline docs', async ({ openApp }) => {
    const title = 'Everything we still have to decide before the launch in May';
    const cells = { '0,0': title, '0,1': 'الميزانية', '1,1': '1,234,567,890.12', '2,2': '😀' };
    const { page } = await openGroupWithDoc(openApp, { cells }, title);
    await openChat(page, 'Launch team');
    await expect(getMessage(page, 'Edited by Ben')).toBeVisible();
    await tapButtons(page, 'Attach', 'Sheet');
    await capture(page, 'docs-sheet-new');
    await tapButtons(page, 'Back', 'Attach', 'Whiteboard');
    await capture(page, 'docs-whiteboard-new');

    await page.context().setOffline(true);
    await swipeElement(getWhiteboard(page), 120);
    await tapButtons(page, 'Save');
    await capture(page, 'docs-cards-offline');
    await tapButtons(page, `Open sheet ${title}`);
    await selectCell(page, 'A1');
    await page.keyboard.type('!');
    await expect(page.getByText('Saved on this phone')).toBeVisible();
    await pasteText(page, 'x'.repeat(500));
    await capture(page, 'docs-sheet-offline-extreme');
  });

  test('a newer version, a refused save and a deleted doc', async ({ openApp }) => {
    const { ben, message, page } = await openGroupWithDoc(openApp, { strokes: [buildStroke(200)] });
    await openChat(page, 'Launch team');
    await tapButtons(page, 'Open whiteboard Plan');
    await swipeElement(getWhiteboard(page), -200, 'y');
    await updateDoc(ben, message, { content: { strokes: [buildStroke(300)] } });
    await expect(page.getByText('Newer version by Ben')).toBeVisible();
    await tapButtons(page, 'Save');
    await capture(page, 'docs-whiteboard-newer-version');

    await page.context().setOffline(true);
    await tapButtons(page, 'Combine both', 'Open whiteboard Plan');
    await updateDoc(ben, message, { content: { strokes: [buildStroke(400)] } });
    await page.context().setOffline(false);
    await tapButtons(page, '1 item not sent · Review');
    await expect(page.getByText(/Someone saved a newer version/)).toHaveCount(1);
    await capture(page, 'docs-refused-save');

    await tapButtons(page, 'Send as new');
    await ben.api.deleteMessage({ path: { messageId: message.id }, query: createWriteQuery() });
    await expect(page.getByText('This whiteboard was deleted')).toBeVisible();
    await capture(page, 'docs-deleted');
  });

  test('loading, error and denied', async ({ openApp, apiUrl }) => {
    const { ada, ben, groupId, page } = await openGroupWithDoc(openApp, { cells: {} });
    const heldRoutes = [];
    await page.route(`${apiUrl}/docs/*`, (route) => heldRoutes.push(route));
    await openChat(page, 'Launch team');
    await tapButtons(page, 'Open sheet Plan');
    await capture(page, 'docs-loading');

    await page.route(`${apiUrl}/docs/*`, (route) => route.abort());
    await Promise.all(heldRoutes.map((route) => route.abort()));
    await expect(getButton(page, 'Retry')).toBeVisible();
    await capture(page, 'docs-error');
    await tapButtons(page, 'Back');
    await capture(page, 'docs-card-error');

    await page.unroute(`${apiUrl}/docs/*`);
    await tapButtons(page, 'Open sheet Plan');
    await selectCell(page, 'A1');
    await removeParticipant(ben, groupId, ada);
    await expect(page.getByText('You don’t have access to this sheet')).toBeVisible();
    await capture(page, 'docs-denied');
  });

  test('a read-only chat', async ({ openApp }) => {
    const { ada, ben } = await createTeam();
    const { id: chatId } = await createDirectChat(ada, ben);
    await sendDoc(ben, chatId, { cells: { '0,0': 'Region' } });
    await sendDoc(ben, chatId, { strokes: [buildStroke(200)] });
    const path = { workspaceId: ada.workspaceId, userId: ben.id };
    await ada.api.removeMember({ path, query: createWriteQuery() });
    const page = await openChat(await openApp({ user: ada }), 'Ben Brooks');

    for (const kind of ['sheet', 'whiteboard']) {
      await expect(getMessage(page, 'Edited by Ben')).toHaveCount(2);
      await tapButtons(page, `Open ${kind} Plan`);
      await expect(page.getByText(`this ${kind} is read-only`)).toBeVisible();
      await capture(page, `docs-${kind}-read-only`);
      await tapButtons(page, 'Back');
    }
  });
});
