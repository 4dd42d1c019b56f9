import { render, screen } from '@testing-library/react-native';
import { memo } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useBackHandler } from './useBackHandler';

afterEach(() => jest.restoreAllMocks());

const MemoizedHandler = memo(function MemoizedHandler({ onBack }) {
  useBackHandler(true, onBack);
  return null;
});

it('calls the latest onBack through the first subscription', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const latestOnBack = jest.fn();
  render(<MemoizedHandler onBack={jest.fn()} />);
  screen.rerender(<MemoizedHandler onBack={latestOnBack} />);
  const [[, listener]] = addEventListener.mock.calls;

  listener();

  expect(latestOnBack).toHaveBeenCalledTimes(1);
});
