import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { App } from '@/App';

import { createPreviewDevice } from './createPreviewDevice';

// BottomSheetTextInput calls this function on blur, and react-native-web does not have it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const device = createPreviewDevice();

registerRootComponent(() => <App device={device} />);
