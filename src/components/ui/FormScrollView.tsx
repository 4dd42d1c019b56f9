import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useStyles } from './FormScrollView.styles';

/** Leaves room under the focused field for its error and the next control. */
const keyboardOffset = 96;

/** Scrolls its children, with the screen margin, and keeps the focused field above the keyboard. */
export function FormScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardOffset}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
