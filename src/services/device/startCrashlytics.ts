import type { CrashReporter } from './DeviceServices';
import { redactError } from './redactError';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

interface HermesGlobals {
  HermesInternal?: {
    enablePromiseRejectionTracker: (options: {
      allRejections: boolean;
      onUnhandled: (rejectionId: number, reason: unknown) => void;
    }) => void;
  };
}

/** Reports unhandled errors and rejections from now on. Call it once, in a build with Firebase. */
export function startCrashlytics(): CrashReporter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import throws in a build without Firebase.
  const firebase: CrashlyticsModule = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();

  function recordError(error: unknown): void {
    firebase.recordError(crashlytics, redactError(error));
  }

  // `getCrashlytics` has installed a handler that uploads the error's message and then passes the
  // error to React Native, whose native crash quotes the message again.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));

  // Crashlytics tracks only the rejections of the Promise polyfill, which Hermes does not use.
  (globalThis as HermesGlobals).HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => recordError(reason),
  });

  return { recordError };
}
