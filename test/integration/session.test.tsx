import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BatonApi } from '@/services/api/generated';
import { createSocket } from '@/services/device/createSocket';

import { createFakeSocket } from '../../dev/fakes/createFakeSocket';
import {
  dumpStorage,
  findHeading,
  openChat,
  sendText,
  signIn,
} from '../support/accountInteractions';
import {
  createDirectChat,
  createTeam,
  createTestUser,
  createWorkspace,
  createWriteQuery,
  listMessages,
  sendMessage,
  type TestUser,
} from '../support/apiFactories';
import { openLink, openTab, setOnline, tapControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { startFaultProxy } from '../support/startFaultProxy';

let proxy: Awaited<ReturnType<typeof startFaultProxy>>;

beforeEach(async () => {
  proxy = await startFaultProxy();
});

afterEach(() => proxy.close());

function renderAppBehindProxy(user: TestUser) {
  return renderApp(user, {
    apiUrl: proxy.url,
    createSocket: (_, token) => createSocket(user.apiUrl, token),
  });
}

/** Creates a team in which Cleo has written to Ben. */
async function createChat() {
  const team = await createTeam();
  const { id } = await createDirectChat(team.cleo, team.ben);
  await sendMessage(team.cleo, id, 'Private question');
  const listBodies = async () => (await listMessages(team.cleo, id)).map(({ body }) => body).sort();
  return { ...team, listBodies };
}

async function createAdmin() {
  const ada = await createTestUser();
  await createWorkspace(ada);
  return ada;
}

describe('the end of a session', () => {
  it('shows and sends nothing of a user who signed out with a queued message and a request in flight', async () => {
    const { ada, ben, listBodies } = await createChat();
    const device = await renderAppBehindProxy(ben);
    await openChat('Cleo Chandra');
    await waitFor(async () => {
      const { data } = await ben.api.getCounts({ path: { workspaceId: ben.workspaceId } });
      expect(data.unreadChats).toBe(0);
    });
    proxy.faults.push('holdResponse');
    await sendText('Private, in flight');
    await waitFor(() => expect(proxy.heldResponses).toHaveLength(1));
    await sendText('Private, queued');

    await openLink(device, 'baton://invitations');
    await tapControl('Sign out');
    await screen.findByText('2 unsent items on this phone will be deleted.');
    await tapControl('Delete and sign out');
    await signIn(ada);
    await tapControl('Ops');
    await act(proxy.heldResponses[0]);
    await screen.findByText('Nothing yet.');

    expect(screen.queryByText(/Private/, { includeHiddenElements: true })).toBeNull();
    expect(await dumpStorage(device)).not.toMatch(new RegExp(`Private|users/${ben.id}`));
    expect(await listBodies()).toEqual(['Private question', 'Private, in flight']);
  });

  it('keeps the outbox after a 401, for that user only', async () => {
    const { ada, ben, listBodies } = await createChat();
    const device = await renderApp(ben);
    await openChat('Cleo Chandra');
    await setOnline(device, false);
    await sendText('Queued');

    await act(() => ben.api.logOut({ query: createWriteQuery() }));
    await setOnline(device, true);

    await screen.findByText('You were signed out. Sign in again to continue.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(ben.email);
    await signIn(ada);
    await screen.findByText('Ops');
    await tapControl('Sign out');
    await screen.findByText('Your chats and tasks will be here when you sign in again.');
    await tapControl('Sign out');
    await findHeading('Baton');
    expect(await listBodies()).toEqual(['Private question']);
    await signIn(ben);
    await waitFor(async () => expect(await listBodies()).toEqual(['Private question', 'Queued']));
  });
});

describe('workspaces', () => {
  it('returns a removed member to the picker, without the data and drafts of the workspace', async () => {
    const { workspaceId, ada, ben } = await createChat();
    const device = await renderApp(ben);
    await openChat('Cleo Chandra');
    await typeText('Message', 'Private draft');

    await act(() =>
      ada.api.removeMember({ path: { workspaceId, userId: ben.id }, query: createWriteQuery() }),
    );

    expect(await screen.findByText(/^You’re no longer a member of Ops\./)).toBeOnTheScreen();
    expect(await dumpStorage(device)).not.toMatch(/Private|Cleo/);
  });

  it('reloads the members only in the catch-up after a missed event', async () => {
    const { ben, cleo } = await createChat();
    const device = await renderApp(ben, { createSocket: createFakeSocket });
    await openTab('Chats');
    await screen.findByText('Cleo Chandra');
    const listMembers = jest.spyOn(BatonApi.prototype, 'listMembers');
    const getMemberChecksum = jest.spyOn(BatonApi.prototype, 'getMemberChecksum');

    await setOnline(device, false);
    await setOnline(device, true);
    await act(() => getMemberChecksum.mock.results.at(-1).value);
    await cleo.api.updateProfile({ query: createWriteQuery(), body: { displayName: 'Cleo Cole' } });
    await setOnline(device, false);
    await setOnline(device, true);

    expect(await screen.findByText('Cleo Cole')).toBeOnTheScreen();
    expect(listMembers).toHaveBeenCalledTimes(1);
  });

  it('creates one workspace when the first response is lost', async () => {
    const ada = await createTestUser();
    await renderAppBehindProxy(ada);
    await tapControl('Create a workspace');
    await typeText('Workspace name', 'Ops');
    proxy.faults.push('loseResponse');
    await tapControl('Create');
    await screen.findByText(/^We can’t reach the server/);

    await tapControl('Create');

    await screen.findByText('Nothing yet.');
    screen.unmount();
    expect((await ada.api.listWorkspaces()).data.workspaces).toHaveLength(1);
  });
});

describe('the profile', () => {
  it('toggles switches at once, and rolls back only the one whose request fails', async () => {
    const ada = await createAdmin();
    await renderAppBehindProxy(ada);
    await screen.findByText('Nothing yet.');
    await openTab('Profile');
    proxy.faults.push('loseRequest');

    for (const name of ['Mentions', 'Messages', 'Task updates']) {
      fireEvent.press(screen.getByLabelText(name));
    }

    await waitFor(() => expect(screen.getByLabelText('Task updates')).not.toBeChecked());
    await screen.findByText(/^We can’t reach the server/);
    await waitFor(async () =>
      expect((await ada.api.getProfile()).data.notificationSettings).toEqual({
        taskUpdates: false,
        deadlineReminders: true,
        mentions: true,
        messages: false,
      }),
    );
    expect(screen.getByLabelText('Mentions')).toBeChecked();
  });

  it('follows the timezone of the device on foreground', async () => {
    const device = await renderApp(await createAdmin());
    await openTab('Profile');
    await act(async () => device.lifecycle.setForeground(false));

    device.localization.setTimezone('Asia/Tokyo');
    await act(async () => device.lifecycle.setForeground(true));

    expect(await screen.findByText('Automatic · Tokyo')).toBeOnTheScreen();
  });
});
