import { screen } from '@testing-library/react-native';
import axios from 'axios';

import { findHeading, renderAppWithLink, signIn } from '../support/accountInteractions';
import {
  addMember,
  createEmail,
  createSignInLink,
  createTask,
  createTeam,
  createTestUser,
  createWorkspace,
  getEmailedCode,
  getEmailedLink,
  inviteUser,
  verifyEmail,
} from '../support/apiFactories';
import { openLink, tapControl, typeText } from '../support/interactions';
import { renderApp, renderSignedOutApp } from '../support/renderApp';
import { startFaultProxy } from '../support/startFaultProxy';

describe('signing in', () => {
  it('keeps the typed values while the server is unreachable, and retries with them', async () => {
    const ada = await createTestUser();
    const proxy = await startFaultProxy();
    proxy.faults.push('loseRequest');
    renderSignedOutApp({ apiUrl: proxy.url });

    await signIn(ada);

    await screen.findByText('We can’t reach the server. Check your connection and try again.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(ada.email);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(ada.password);
    await tapControl('Sign in');
    expect(await findHeading('Create or join a workspace')).toBeOnTheScreen();
    screen.unmount();
    proxy.close();
  });

  it('creates an account from a spaced code, and asks for its name', async () => {
    const email = createEmail();
    renderSignedOutApp();
    await typeText('Email', ` ${email.toUpperCase()} `);
    await tapControl('Email me a sign-in link');
    await findHeading('Check your email');

    await typeText('Code', (await getEmailedCode(email)).replace(/\d{3}/, '$& '));

    expect(await findHeading('Welcome to Baton')).toBeOnTheScreen();
    await typeText('Name', 'Nora Novak');
    await tapControl('Continue');
    expect(await findHeading('Create or join a workspace')).toBeOnTheScreen();
  });

  it('sets a forgotten password through a link, although the app was terminated', async () => {
    const ada = await createTestUser();
    await verifyEmail(ada);
    const device = renderSignedOutApp();
    await typeText('Email', ada.email);
    await tapControl('Forgot password?');
    await findHeading('Check your email');
    screen.unmount();
    const password = crypto.randomUUID();

    device.links.setInitialUrl(await getEmailedLink(ada.email));
    renderSignedOutApp(device);
    await typeText('New password', password);
    await tapControl('Save password');

    await findHeading('Create or join a workspace');
    const { data: session } = await ada.api.logIn({ body: { email: ada.email, password } });
    expect(session.profile.id).toBe(ada.id);
  });

  it('accepts a link once after a mail scanner has requested it twice', async () => {
    const link = await createSignInLink(createEmail());
    const pageUrl = link.replace('baton:/', process.env.TEST_API_URL!);
    await Promise.all([axios.get(pageUrl), axios.get(pageUrl)]);

    renderAppWithLink(link);
    expect(await findHeading('Welcome to Baton')).toBeOnTheScreen();
    screen.unmount();

    renderAppWithLink(link);
    expect(await findHeading('This link was already used')).toBeOnTheScreen();
  });
});

describe('a sign-in link opened while signed in', () => {
  it('confirms the address, and reveals an invitation sent in another letter case', async () => {
    const [ada, ben] = await Promise.all([createTestUser(), createTestUser()]);
    await createWorkspace(ada);
    await inviteUser(ada, `${ben.email.toUpperCase()} `);
    const link = await createSignInLink(ben.email);
    const device = await renderApp(ben);
    await screen.findByText('An invitation is waiting');

    await openLink(device, link);

    expect(await screen.findByLabelText('Join Ops')).toBeOnTheScreen();
    expect(await device.tokenStorage.getToken()).toBe(ben.session.token);
  });

  it('asks before it switches to the account of another address', async () => {
    const ada = await createTestUser();
    const link = await createSignInLink(createEmail());
    const device = await renderApp(ada);

    await openLink(device, link);

    await findHeading('Switch account?');
    expect(await device.tokenStorage.getToken()).toBe(ada.session.token);
    await tapControl('Switch account');
    expect(await findHeading('Welcome to Baton')).toBeOnTheScreen();
  });
});

describe('a task link', () => {
  it('continues to the task after a sign-in by magic link', async () => {
    const { ada, ben } = await createTeam();
    const task = await createTask(ada, ben);
    const signInLink = await createSignInLink(ben.email);
    const device = renderAppWithLink(`baton://tasks/${task.id}`);
    await findHeading('Baton');

    await openLink(device, signInLink);

    expect(await screen.findByLabelText('Task options')).toBeOnTheScreen();
    expect(screen.getByText(task.title)).toBeOnTheScreen();
  });

  it('opens the workspace of the task', async () => {
    const [ada, ben] = await Promise.all([createTestUser(), createTestUser()]);
    await createWorkspace(ada, 'Ops');
    await addMember(ada, ben);
    const task = await createTask(ada, ben);
    await createWorkspace(ben, 'Studio');
    const device = await renderApp(ben);

    await openLink(device, `baton://tasks/${task.id}`);

    await screen.findAllByLabelText('Ops, switch workspace', { includeHiddenElements: true });
    expect(await screen.findByLabelText('Task options')).toBeOnTheScreen();
  });
});
