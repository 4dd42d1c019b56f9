import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('reports the state %s as isForeground=%s', (state, expected) => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  const [, nativeListener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  nativeListener(state);

  expect(listener).toHaveBeenCalledWith(expected);
});
