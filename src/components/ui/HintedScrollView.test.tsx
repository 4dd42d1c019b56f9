import { fireEvent, render, screen } from '@testing-library/react-native';

import { HintedScrollView } from './HintedScrollView';
import { Text } from './Text';

function renderInViewport({ viewportHeight, contentHeight }) {
  render(
    <HintedScrollView>
      <Text>Draft brief</Text>
    </HintedScrollView>,
  );
  const content = screen.getByText('Draft brief');
  fireEvent(content, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
  fireEvent(content, 'contentSizeChange', 320, contentHeight);
}

it('shows the hint when the content overflows', () => {
  renderInViewport({ viewportHeight: 200, contentHeight: 240 });

  expect(screen.getByTestId('overflow-hint')).toBeOnTheScreen();
});

it('shows no hint when the heights differ only by rounding', () => {
  renderInViewport({ viewportHeight: 200, contentHeight: 200.4 });

  expect(screen.queryByTestId('overflow-hint')).toBeNull();
});
