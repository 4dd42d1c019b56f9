import { globalAgent } from 'node:http';

import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { createSocket } from '@/services/device/createSocket';

import { createFakeDevice, type FakeDevice } from '../../dev/fakes/createFakeDevice';
import { storeSession } from './storeSession';
import type { TestUser } from './apiFactories';

/** Returns a stand-in device that talks to the real test server. */
export function createTestDevice(overrides: Partial<FakeDevice> = {}) {
  return createFakeDevice({ apiUrl: process.env.TEST_API_URL, createSocket, ...overrides });
}

/** Renders the whole app as a fresh install. */
export function renderSignedOutApp(overrides: Partial<FakeDevice> = {}) {
  const device = createTestDevice(overrides);
  render(<App device={device} />);
  return device;
}

/** Renders the whole app as `user`, on a device in that user's timezone, and waits for it. */
export async function renderApp(user: TestUser, overrides: Partial<FakeDevice> = {}) {
  const device = createTestDevice(overrides);
  if (!overrides.localization) {
    device.localization.setTimezone(user.timezone);
  }
  await storeSession(device, user);
  render(<App device={device} />);
  await screen.findByRole('heading', { name: user.workspaceId ? 'Feed' : 'Workspaces' });
  return device;
}

/**
 * Waits for the responses in flight, so that the saved cache does not depend on their timing. Then
 * sends the app to the background, terminates it and launches it again on the same storage.
 */
export async function restartApp(device: FakeDevice) {
  await waitFor(() => expect(Object.keys(globalAgent.sockets)).toEqual([]));
  await act(async () => device.lifecycle.setForeground(false));
  screen.unmount();
  device.lifecycle.setForeground(true);
  render(<App device={device} />);
  await screen.findByRole('heading', { name: 'Feed' });
}
