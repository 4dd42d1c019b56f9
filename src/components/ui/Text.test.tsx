import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

it('sets only the requested styles on nested text', () => {
  render(
    <Text variant="footnote" color="danger">
      Due <Text weight="bold">today</Text>
    </Text>,
  );

  expect(StyleSheet.flatten(screen.getByText('today').props.style)).toEqual({
    fontFamily: 'Inter_700Bold',
  });
});
