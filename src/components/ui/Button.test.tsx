import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

it('calls onPress without the press event', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: {} });

  expect(onPress.mock.calls).toEqual([[]]);
});

it('is disabled and busy while loading', () => {
  render(<Button label="Save" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Save', busy: true })).toBeDisabled();
});
