import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createPreviewDevice } from './createPreviewDevice';
import { emulateFontScale, FontScaleProvider } from './fontScale';
import { polyfillTextInput } from './polyfillTextInput';

polyfillTextInput();
emulateFontScale();

const device = createPreviewDevice();

registerRootComponent(() => (
  <FontScaleProvider>
    <App device={device} />
  </FontScaleProvider>
));
