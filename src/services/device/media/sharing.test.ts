import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ contentUri: 'content://baton/a.pdf' })),
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const file = { uri: 'file:///a.pdf', mime: 'application/pdf' };

beforeAll(() => void jest.replaceProperty(Platform, 'OS', 'android'));

it('opens a file on Android through a readable content URI', async () => {
  await sharing.openFile(file);

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://baton/a.pdf',
    type: 'application/pdf',
    flags: 1,
  });
});

it('shares a file that no Android app can view', async () => {
  startActivityAsync.mockRejectedValueOnce(new Error('no activity found'));

  await sharing.openFile(file);

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', { mimeType: 'application/pdf' });
});
