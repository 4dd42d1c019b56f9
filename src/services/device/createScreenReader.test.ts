import { AccessibilityInfo } from 'react-native';

import { flushPromises } from '../../../test/support/promises';
import { createScreenReader } from './createScreenReader';

it('reports a screen reader that was running at launch', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

  const screenReader = createScreenReader();
  await flushPromises();

  expect(screenReader.isEnabled()).toBe(true);
});

it('reports a screen reader that is turned on later', async () => {
  const screenReader = createScreenReader();
  await flushPromises();
  const [eventName, listener] = jest.mocked(AccessibilityInfo.addEventListener).mock.lastCall!;

  listener(true as never);

  expect([eventName, screenReader.isEnabled()]).toEqual(['screenReaderChanged', true]);
});
