import { v4 as createUuid } from 'uuid';

import { clipboard } from '@/services/device/clipboard';
import { createSocket } from '@/services/device/createSocket';
import type { DeviceServices } from '@/services/device/DeviceServices';

import { createFakeDevice } from '../fakes/createFakeDevice';
import { browserConnectivity } from './browserConnectivity';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserLifecycle } from './browserLifecycle';
import { browserLinks } from './browserLinks';
import { browserLocalization } from './browserLocalization';
import { browserStorage, browserTokenStorage } from './browserStorage';
import { getPreviewApiUrl } from './getPreviewApiUrl';
import { browserMediaServices } from './media/browserMediaServices';

/** Returns browser implementations of the device services, and fakes for those without one. */
export function createPreviewDevice(): DeviceServices {
  return {
    ...createFakeDevice(),
    apiUrl: getPreviewApiUrl(),
    tokenStorage: browserTokenStorage,
    storage: browserStorage,
    connectivity: browserConnectivity,
    lifecycle: browserLifecycle,
    localization: browserLocalization,
    // `crypto.randomUUID` does not exist on a page that another machine serves over HTTP.
    createUuid,
    createSocket,
    crashReporter: { recordError: (error) => console.error(error) },
    clipboard,
    links: browserLinks,
    DateTimePicker: BrowserDateTimePicker,
    ...browserMediaServices,
  };
}
