import { createGroup, createTeam } from '../support/apiFactories';
import { getButton } from '../support/playwright/locators';
import { getMessage, openChat } from '../support/playwright/conversation';
import { getWhiteboard, pasteText, selectCell, tapButtons } from '../support/playwright/docs';
import { expect, test } from '../support/playwright/fixtures';
import { swipeElement } from '../support/playwright/gestures';

test.use({ hasDemoContent: false });

test('two people edit a sheet and a whiteboard, and both keep their edits', async ({ openApp }) => {
  const team = await createTeam();
  await createGroup(team.ada, [team.ben, team.cleo]);
  const ada = await openChat(await openApp({ user: team.ada }), 'Launch team');
  const ben = await openChat(await openApp({ user: team.ben }), 'Launch team');

  await test.step('a pasted sheet appears as a live card', async () => {
    await tapButtons(ada, 'Attach', 'Sheet');
    await selectCell(ada, 'A1');
    await pasteText(ada, 'Region\tJan\r\n"North\r\nAmerica"\t1,200\r\n');
    await expect(getMessage(ben, 'North America')).toBeVisible();
    await expect(getMessage(ben, '1,200')).toHaveCSS('text-align', 'right');
    await tapButtons(ada, 'Untitled sheet');
    await ada.getByRole('textbox', { name: 'Name' }).fill('Budget');
    await tapButtons(ada, 'Rename');
    await tapButtons(ben, 'Open sheet Budget');
  });

  await test.step('offline and online edits of different cells are merged', async () => {
    await selectCell(ben, 'C1');
    await ben.context().setOffline(true);
    await ben.keyboard.type('Feb\n900');
    await expect(ben.getByText('Saved on this phone')).toBeVisible();
    await selectCell(ada, 'A3');
    await ada.keyboard.type('Asia');
    await expect(ada.getByText('Saved · edited by you')).toBeVisible();
    await ben.context().setOffline(false);
    for (const page of [ada, ben]) {
      await expect(page.getByLabel(/^(C1, Feb|C2, 900|A3, Asia)$/)).toHaveCount(3);
      await tapButtons(page, 'Back');
    }
  });

  await test.step('strokes that are drawn at the same time are combined', async () => {
    await tapButtons(ada, 'Attach', 'Whiteboard');
    await swipeElement(getWhiteboard(ada), 120);
    await tapButtons(ada, 'Save', 'Open whiteboard Untitled board');
    await tapButtons(ben, 'Open whiteboard Untitled board');
    await swipeElement(getWhiteboard(ben), 150, 'y');
    await getWhiteboard(ada).tap({ position: { x: 60, y: 60 } });
    await tapButtons(ben, 'Save');
    await expect(ada.getByText('Newer version by Ben')).toBeVisible();
    await tapButtons(ada, 'Back', 'Save changes', 'Combine both');
    await expect(getButton(ada, 'Attach')).toBeVisible();
    await tapButtons(ben, 'Open whiteboard Untitled board');
    await expect(getWhiteboard(ben)).toHaveAccessibleName('Whiteboard with 3 strokes');
  });
});
