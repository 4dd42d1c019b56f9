import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

function renderFailingContent() {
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
  return { error, onError, Content };
}

it('reports a rendering error once', () => {
  const { error, onError } = renderFailingContent();

  expect(onError.mock.calls).toEqual([[error]]);
});

it('mounts its children again on retry', () => {
  const { Content } = renderFailingContent();
  Content.mockImplementation(() => <Text>Content</Text>);

  fireEvent.press(screen.getByText('Retry'));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
