import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeDevice } from '../../dev/fakes/createFakeDevice';

/** Waits for a control and taps it. */
export async function tapControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function openTab(name: 'Feed' | 'Tasks' | 'Chats' | 'Profile') {
  await tapControl(new RegExp(`^${name}`), 'tab');
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setOnline(device: FakeDevice, isOnline: boolean) {
  await act(async () => device.connectivity.setOnline(isOnline));
}

export async function openLink(device: FakeDevice, url: string) {
  await act(async () => device.links.receiveUrl(url));
}
