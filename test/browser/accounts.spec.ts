import {
  createTeam,
  createTestUser,
  createWorkspace,
  getEmailedCode,
  inviteUser,
} from '../support/apiFactories';
import {
  getField,
  openLink,
  openProfile,
  openWorkspaceSettings,
} from '../support/playwright/accountInteractions';
import { expect, test } from '../support/playwright/fixtures';
import { holdTimers } from '../support/playwright/holdTimers';
import { getButton, getVisibleText } from '../support/playwright/locators';

test.use({ hasDemoContent: false });

test('an admin manages a workspace, then names a successor and leaves', async ({ openApp }) => {
  const { ada, ben } = await createTeam();
  const page = await openWorkspaceSettings(await openApp({ user: ada }));

  await test.step('A pasted list with a duplicate makes two invitations', async () => {
    await page.evaluate(() =>
      navigator.clipboard.writeText('a@example.com; B <b@example.com>,\na@example.com'),
    );
    await getField(page, 'Emails to invite').press('ControlOrMeta+v');
    await getButton(page, 'Invite').click();
    await expect(getVisibleText(page, 'Invited · 2')).toBeVisible();
    await expect(getField(page, 'Emails to invite')).toHaveValue('');
  });

  await test.step('One is sent again, then revoked', async () => {
    await getButton(page, 'Options for a@example.com').click();
    const releaseTimers = await holdTimers(page);
    await getButton(page, 'Send again').click();
    await expect(getVisibleText(page, 'Sent again to a@example.com')).toBeVisible();
    await releaseTimers();
    await getButton(page, 'Options for a@example.com').click();
    await getButton(page, 'Revoke invitation').click();
    await expect(getVisibleText(page, 'Invited · 1')).toBeVisible();
  });

  await test.step('Cleo becomes an admin and is removed', async () => {
    await getButton(page, 'Options for Cleo Chandra').click();
    await getButton(page, 'Make admin').click();
    await expect(getVisibleText(page, 'Admin')).toHaveCount(2);
    await getButton(page, 'Options for Cleo Chandra').click();
    await getButton(page, 'Remove from workspace').click();
    await getButton(page, 'Remove').click();
    await expect(getVisibleText(page, 'Members · 2')).toBeVisible();
  });

  await test.step('Ada renames the workspace and leaves it to Ben', async () => {
    await getButton(page, 'Rename workspace').click();
    await getField(page, 'Workspace name').fill('<b>Studio</b>');
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();
    await getButton(page, 'Leave workspace').click();
    await getButton(page, 'Choose an admin').click();
    await page.getByRole('radio', { name: 'Ben Brooks' }).click();
    await getButton(page, 'Leave').click();
    await expect(page.getByText('You’re no longer a member of <b>Studio</b>.')).toBeVisible();
  });

  const { data } = await ben.api.listWorkspaces();
  expect(data.workspaces).toMatchObject([{ name: '<b>Studio</b>', role: 'admin', memberCount: 1 }]);
});

test('a user changes the profile, declines an invitation and deletes the account', async ({
  openApp,
}) => {
  const [ada, ben] = await Promise.all([createTestUser(), createTestUser()]);
  await Promise.all([createWorkspace(ada), createWorkspace(ben, 'Studio')]);
  await inviteUser(ben, ada.email);
  const page = await openProfile(await openApp({ user: ada }));
  const password = crypto.randomUUID();

  await test.step('The name, a manual time zone and the appearance survive a restart', async () => {
    await page.getByRole('button', { name: /^Time zone/ }).click();
    await page.getByRole('searchbox', { name: 'Search city or country' }).fill('sao p');
    await page.getByRole('radio', { name: 'São Paulo' }).click();
    await getButton(page, 'Appearance, System').click();
    await page.getByRole('radio', { name: 'Dark' }).click();
    await getButton(page, 'Edit profile').click();
    await getField(page, 'Name').fill(' Ada Lovelace ');
    await getButton(page, 'Save').click();
    await expect(getVisibleText(page, 'Ada Lovelace')).toBeVisible();
    await page.reload();
    await openProfile(page);
    await expect(getButton(page, 'Time zone, São Paulo')).toBeVisible();
    await expect(getVisibleText(page, 'Ada Lovelace')).toHaveCSS('color', 'rgb(249, 250, 251)');
  });

  await test.step('Changing the password needs the current one', async () => {
    await getButton(page, 'Change password').click();
    await getField(page, 'Current password').fill(password);
    await getField(page, 'New password').fill(password);
    await getButton(page, 'Save password').click();
    await expect(getVisibleText(page, 'Your current password is not right.')).toBeVisible();
    await getField(page, 'Current password').fill(ada.password);
    const releaseTimers = await holdTimers(page);
    await getButton(page, 'Save password').click();
    await expect(getVisibleText(page, 'Password saved')).toBeVisible();
    await releaseTimers();
    const { data: session } = await ada.api.logIn({ body: { email: ada.email, password } });
    expect(session.profile.timezone).toBe('America/Sao_Paulo');
  });

  await test.step('With a confirmed address, the invitation link shows the invitation', async () => {
    const emailResponse = page.waitForResponse(`${ada.apiUrl}/auth/magic`);
    await getButton(page, 'Confirm your email').click();
    await emailResponse;
    await getField(page, 'Code').fill(await getEmailedCode(ada.email));
    await expect(getField(page, 'Code')).toBeHidden();
    await openLink(page, 'baton://invitations');
    await getButton(page, 'Decline Studio').click();
    await expect(getVisibleText(page, 'Invitations')).toBeHidden();
    await getButton(page, 'Close').click();
  });

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();

  await expect(getVisibleText(page, 'Your account was deleted.')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toContain(ada.id);
});
