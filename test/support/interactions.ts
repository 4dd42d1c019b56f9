import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeDevice } from '../../dev/fakes/createFakeDevice';

/** Waits for a control, taps it and flushes the promises that the tap starts. */
export async function tapControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Returns before any response can arrive, so the next assertion sees the optimistic state. */
export async function tapWithoutFlush(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function openTab(name: 'Feed' | 'Tasks' | 'Chats' | 'Profile') {
  await tapControl(new RegExp(`^${name}`), 'tab');
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function setOnline(device: FakeDevice, isOnline: boolean) {
  await act(async () => device.connectivity.setOnline(isOnline));
}

export async function openLink(device: FakeDevice, url: string) {
  await act(async () => device.links.receiveUrl(url));
}
