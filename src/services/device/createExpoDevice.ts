import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { createCrashReporter } from './createCrashReporter';
import { createScreenReader } from './createScreenReader';
import { createSocket } from './createSocket';
import type { DeviceServices } from './DeviceServices';
import { getApiUrl } from './getApiUrl';
import { IosDateTimePicker } from './IosDateTimePicker';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { localization } from './localization';
import { expoMediaServices } from './media/expoMediaServices';
import { playHaptic } from './playHaptic';
import { setAppearance } from './setAppearance';
import { systemClock } from './systemClock';
import { tokenStorage } from './tokenStorage';

export function createExpoDevice(): DeviceServices {
  return {
    crashReporter: createCrashReporter({
      isDevelopment: __DEV__,
      hasFirebase: Constants.expoConfig?.extra?.hasFirebase === true,
    }),
    apiUrl: getApiUrl(Constants.expoConfig),
    tokenStorage,
    storage: AsyncStorage,
    connectivity,
    lifecycle,
    localization,
    screenReader: createScreenReader(),
    clock: systemClock,
    createUuid: randomUUID,
    createSocket,
    clipboard,
    links,
    playHaptic,
    setAppearance,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    ...expoMediaServices,
  };
}
