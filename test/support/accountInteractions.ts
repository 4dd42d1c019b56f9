import { act, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';

import { App } from '@/App';

import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import type { TestUser } from './apiFactories';
import { openTab, tapControl, typeText } from './interactions';
import { createTestDevice } from './renderApp';

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

/** Renders a fresh install that `url` has launched. */
export function renderAppWithLink(url: string) {
  const device = createTestDevice();
  device.links.setInitialUrl(url);
  render(createElement(App, { device }));
  return device;
}

export async function signIn({ email, password }: Pick<TestUser, 'email' | 'password'>) {
  await typeText('Email', email);
  await typeText('Password', password);
  await tapControl('Sign in');
}

export async function openChat(title: string) {
  await openTab('Chats');
  await tapControl(new RegExp(`^${title},`));
}

export async function sendText(text: string) {
  await typeText('Message', text);
  await tapControl('Send');
}

/** Returns every stored key and value, after the app has saved its cache. */
export async function dumpStorage({ storage, lifecycle }: FakeDevice) {
  await act(async () => lifecycle.setForeground(false));
  const keys = await storage.getAllKeys();
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));
  return [...keys, ...values].join('\n');
}
