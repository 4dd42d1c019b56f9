import { render, screen } from '@testing-library/react-native';

import { Badge } from './Badge';

it.each([
  [99, '99'],
  [100, '99+'],
])('shows count=%i as "%s"', (count, expected) => {
  render(<Badge count={count} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('renders nothing for count=0', () => {
  render(<Badge count={0} />);

  expect(screen.toJSON()).toBeNull();
});
