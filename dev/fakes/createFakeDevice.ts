import type { DeviceServices } from '@/services/device/DeviceServices';
import { systemClock } from '@/services/device/systemClock';

import { createFakeClipboard } from './createFakeClipboard';
import { createFakeConnectivity, type FakeConnectivity } from './createFakeConnectivity';
import { createFakeCrashReporter, type FakeCrashReporter } from './createFakeCrashReporter';
import { createFakeLifecycle, type FakeLifecycle } from './createFakeLifecycle';
import { createFakeLinks, type FakeLinks } from './createFakeLinks';
import { createFakeLocalization, type FakeLocalization } from './createFakeLocalization';
import { createFakeMediaServices, type FakeMediaServices } from './createFakeMediaServices';
import { createFakeSocket } from './createFakeSocket';
import { createFakeStorage } from './createFakeStorage';
import { createFakeTokenStorage } from './createFakeTokenStorage';
import { FakeDateTimePicker } from './FakeDateTimePicker';

export interface FakeDevice extends Omit<DeviceServices, 'fileSystem'>, FakeMediaServices {
  connectivity: FakeConnectivity;
  lifecycle: FakeLifecycle;
  localization: FakeLocalization;
  crashReporter: FakeCrashReporter;
  links: FakeLinks;
}

/**
 * Returns a device that is online, in the foreground, in Europe/Berlin and on the system clock.
 * Passing the `storage` and `tokenStorage` of an earlier device simulates an app restart.
 */
export function createFakeDevice(overrides: Partial<FakeDevice> = {}): FakeDevice {
  return {
    // axios rejects this scheme without opening a connection.
    apiUrl: 'fake://api',
    tokenStorage: createFakeTokenStorage(),
    storage: createFakeStorage(),
    connectivity: createFakeConnectivity(),
    lifecycle: createFakeLifecycle(),
    localization: createFakeLocalization(),
    screenReader: { isEnabled: () => false },
    clock: systemClock,
    createUuid: () => crypto.randomUUID(),
    createSocket: createFakeSocket,
    crashReporter: createFakeCrashReporter(),
    clipboard: createFakeClipboard(),
    links: createFakeLinks(),
    playHaptic: () => undefined,
    setAppearance: () => undefined,
    DateTimePicker: FakeDateTimePicker,
    ...createFakeMediaServices(overrides.clock ?? systemClock),
    ...overrides,
  };
}
