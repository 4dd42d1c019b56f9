import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';

import { SnackbarHeightContext } from './SnackbarProvider';

/** Reserves the space behind the visible snackbar, so that it covers none of the content above. */
export function SnackbarSpacer(): ReactElement {
  return <View style={{ height: useContext(SnackbarHeightContext) }} />;
}
