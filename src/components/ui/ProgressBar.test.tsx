import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { ProgressBar } from './ProgressBar';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getFillPercent() {
  const fill = screen
    .getByRole('progressbar')
    .find((element) => element.type === 'View' && element.props.jestAnimatedStyle);
  return parseFloat(getAnimatedStyle(fill).width);
}

it('eases towards a new percent of the same item', () => {
  render(<ProgressBar percent={25} recyclingKey="first" />);

  screen.rerender(<ProgressBar percent={75} recyclingKey="first" />);
  act(() => jest.advanceTimersByTime(100));

  expect(getFillPercent()).toBeGreaterThan(25);
  expect(getFillPercent()).toBeLessThan(75);
});

it('shows the percent of another item without animating', () => {
  render(<ProgressBar percent={25} recyclingKey="first" />);

  screen.rerender(<ProgressBar percent={75} recyclingKey="second" />);

  expect(getFillPercent()).toBe(75);
});
