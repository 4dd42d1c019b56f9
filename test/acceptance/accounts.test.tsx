import { screen } from '@testing-library/react-native';

import { createEmail } from '../support/apiFactories';
import { openTab, tapControl, typeText } from '../support/interactions';
import { renderSignedOutApp } from '../support/renderApp';

it('check 1: after sign-up and creating "Ops", the Feed is empty and every count is 0', async () => {
  renderSignedOutApp();

  await tapControl('Create an account');
  await typeText('Name', 'Ada Adler');
  await typeText('Email', createEmail());
  await typeText('Password', crypto.randomUUID());
  await tapControl('Create account');
  await screen.findByText('Create or join a workspace');
  await tapControl('Create a workspace');
  await typeText('Workspace name', 'Ops');
  await tapControl('Create');

  expect(await screen.findByText('Nothing yet.')).toBeOnTheScreen();
  expect(screen.getByText('Updates on your tasks appear here.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ops, switch workspace')).toBeOnTheScreen();
  await openTab('Tasks');
  for (const filter of ['Sent', 'Received', 'In progress', 'Completed', 'Canceled']) {
    expect(await screen.findByRole('radio', { name: `${filter}, 0` })).toBeOnTheScreen();
  }
});
