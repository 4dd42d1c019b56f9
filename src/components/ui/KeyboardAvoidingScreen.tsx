import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen } from './Screen';
import { useStyles } from './Screen.styles';

/** A `Screen` that ends above the keyboard, for a list or an empty state under an input. */
export function KeyboardAvoidingScreen(screenProps: ComponentProps<typeof Screen>): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" enabled={useIsFocused()} style={styles.fill}>
      <Screen {...screenProps} />
    </KeyboardAvoidingView>
  );
}
