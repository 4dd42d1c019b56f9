import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

it('reports a rendering error, and mounts its children again on retry', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const error = new Error('render failed');
  const onError = jest.fn();
  const Content = jest.fn().mockImplementation(() => {
    throw error;
  });
  render(
    <ErrorBoundary
      onError={onError}
      Fallback={({ onRetry }) => <Text onPress={onRetry}>Retry</Text>}
    >
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <Text>Content</Text>);

  fireEvent.press(screen.getByText('Retry'));

  expect(onError.mock.calls).toEqual([[error]]);
  expect(screen.getByText('Content')).toBeOnTheScreen();
});
