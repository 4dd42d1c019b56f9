import { createTestUser, createWriteQuery, inviteUser } from '../support/apiFactories';
import { getField, openWorkspaceSettings } from '../support/playwright/accountInteractions';
import { capture, captureWithText } from '../support/playwright/capture';
import { expect, test } from '../support/playwright/fixtures';
import { getButton } from '../support/playwright/locators';
import { logInDemoUser } from '../support/playwright/logInDemoUser';

test('the picker of a new user', async ({ openApp, apiUrl }) => {
  const nora = await createTestUser({ displayName: 'Nora Novak', email: 'nora@example.com' });
  const page = await openApp();
  await page.route(`${apiUrl}/workspaces`, () => undefined);
  await getField(page, 'Email').fill(nora.email);
  await getField(page, 'Email').press('Enter');
  await expect(getField(page, 'Password')).toBeFocused();
  await page.keyboard.type(`${nora.password}\n`);
  await expect(page.getByRole('heading', { name: 'Workspaces' })).toBeVisible();
  await capture(page, 'workspaces-loading');
  await page.route(`${apiUrl}/workspaces`, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await captureWithText(page, 'This didn’t load', 'workspaces-error');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await getButton(page, 'Retry').click();
  await captureWithText(page, 'Create or join a workspace', 'workspaces-empty');
  await getButton(page, 'Create a workspace').click();
  await getField(page, 'Workspace name').fill('North Studio');
  await capture(page, 'workspaces-create');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Account options').click();
  await captureWithText(page, 'Delete account', 'workspaces-account-menu');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Cancel').click();

  await inviteUser(await logInDemoUser('lena'), nora.email);
  await captureWithText(page, 'An invitation is waiting', 'workspaces-invitation-waiting');
  await getButton(page, 'Email me a code').click();
  await getField(page, 'Code').fill('48');
  await capture(page, 'workspaces-confirm-email');
});

test('the picker and the settings of an admin', async ({ openApp }) => {
  const page = await openWorkspaceSettings(await openApp({ user: 'lena' }));
  await captureWithText(page, 'sofia@example.com', 'workspaces-settings');
  await getButton(page, 'Rename workspace').click();
  await captureWithText(page, 'Cancel', 'workspaces-rename');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Options for Marcus Reed').click();
  await captureWithText(page, 'Make admin', 'workspaces-member-menu');
  await getButton(page, 'Remove from workspace').click();
  await captureWithText(page, 'Remove Marcus Reed?', 'workspaces-remove-member');
  await getButton(page, 'Cancel').click();
  await getField(page, 'Emails to invite').fill('sam@example.com, kim@example');
  await getButton(page, 'Invite').click();
  await captureWithText(page, 'isn’t an email address', 'workspaces-invite-invalid');
  await getButton(page, 'Remove invalid addresses').click();
  await expect(getField(page, 'Emails to invite')).toHaveValue('sam@example.com');

  await getButton(page, 'Back').click();
  await getButton(page, 'Leave workspace').click();
  await captureWithText(page, 'Name a new admin first', 'workspaces-last-admin');
  await getButton(page, 'Choose an admin').click();
  await expect(page.getByRole('radio', { name: 'Priya Nair' })).toBeVisible();
  await capture(page, 'workspaces-successor');
  await page.getByRole('radio', { name: 'Priya Nair' }).click();
  await captureWithText(page, 'Leave Ops?', 'workspaces-leave');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Switch workspace').click();
  await captureWithText(page, 'Design guild', 'workspaces-picker');
  await page.getByRole('button', { name: /^Trade fair crew/ }).click();
  await expect(getButton(page, 'Trade fair crew, switch workspace')).toBeVisible();
});

test('an admin who is demoted, then removed', async ({ openApp }) => {
  const [lena, tom] = await Promise.all([logInDemoUser('lena'), logInDemoUser('tom')]);
  const path = { workspaceId: lena.workspaceId, userId: tom.id };
  await lena.api.updateMember({ path, query: createWriteQuery(), body: { role: 'admin' } });
  const page = await openWorkspaceSettings(await openApp({ user: tom }));

  await lena.api.updateMember({ path, query: createWriteQuery(), body: { role: 'member' } });
  await captureWithText(page, 'For admins only', 'workspaces-settings-denied');
  await lena.api.removeMember({ path, query: createWriteQuery() });
  await captureWithText(page, 'no longer a member', 'workspaces-removed');
  await getButton(page, 'Dismiss note').click();
  await expect(page.getByText('no longer a member')).toBeHidden();
});

test('the settings of a workspace with 5,000 members', async ({ openApp, apiUrl }) => {
  const lena = await logInDemoUser('lena');
  const { data } = await lena.api.listMembers({ path: { workspaceId: lena.workspaceId } });
  const addedMembers = Array.from({ length: 5000 - data.members.length }, (_, index) => ({
    ...data.members[index % data.members.length],
    userId: crypto.randomUUID(),
    displayName:
      index === 0
        ? 'Alexandra Wolfeschlegelsteinhausenbergerdorff-Featherstonhaugh'
        : `Member ${index}`,
  }));
  const page = await openApp({ user: lena });
  await page.route(`${apiUrl}/workspaces/*/members?*`, (route) =>
    route.fulfill({ json: { members: [...data.members, ...addedMembers] } }),
  );
  await page.reload();
  await openWorkspaceSettings(page);
  await captureWithText(page, 'Members · 5,000', 'workspaces-settings-large');

  await page.getByRole('searchbox').pressSequentially('member 4321');
  await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(1);
  await getButton(page, 'Clear search').click();
  await page.getByRole('radio', { name: 'Invited · 1' }).click();
  await getButton(page, 'Options for sofia@example.com').click();
  await captureWithText(page, 'Revoke invitation', 'workspaces-invitation-menu');
});
