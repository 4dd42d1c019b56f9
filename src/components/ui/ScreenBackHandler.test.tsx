import { useIsFocused } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { ScreenBackHandler } from './ScreenBackHandler';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

it.each([
  { isFocused: true, callCount: 1 },
  { isFocused: false, callCount: 0 },
])('calls onBack $callCount times with isFocused=$isFocused', ({ isFocused, callCount }) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  render(<ScreenBackHandler onBack={onBack} />);

  addEventListener.mock.calls.forEach(([, listener]) => listener());

  expect(onBack).toHaveBeenCalledTimes(callCount);
});
