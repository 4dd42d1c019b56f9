import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextField } from './TextField';

it('counts code points, not UTF-16 units', () => {
  render(<TextField label="Comment" value="🎉🎉a" characterLimit={500} />);

  expect(screen.getByText('3 / 500')).toBeOnTheScreen();
});

it('masks a password', () => {
  render(<TextField label="Password" isPassword />);

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

it('reveals a password on request', () => {
  render(<TextField label="Password" isPassword />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('replaces the hint with the error', () => {
  render(<TextField label="Email" hint="Your work address" error="Enter an email address." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an email address.');
  expect(screen.queryByText('Your work address')).toBeNull();
});
