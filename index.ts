import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createExpoDevice } from '@/services/device/createExpoDevice';

const device = createExpoDevice();

registerRootComponent(() => createElement(App, { device }));
