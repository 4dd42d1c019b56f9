import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { App } from '@/App';

import { createPreviewDevice } from './createPreviewDevice';
import { emulateFontScale, FontScaleProvider } from './fontScale';

// BottomSheetTextInput calls this function on blur, and react-native-web does not have it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

emulateFontScale();

const device = createPreviewDevice();

registerRootComponent(() => (
  <FontScaleProvider>
    <App device={device} />
  </FontScaleProvider>
));
