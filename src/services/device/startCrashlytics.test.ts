import { getCrashlytics, recordError, type Crashlytics } from '@react-native-firebase/crashlytics';

import { startCrashlytics } from './startCrashlytics';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const crashlytics = {} as Crashlytics;
const crashlyticsHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();
const sensitiveError = new TypeError('cannot send "Salary review" to ana@example.com');
const redactedError = new Error('TypeError');

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
  jest.mocked(getCrashlytics).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return crashlytics;
  });
});

it('redacts a recorded error', () => {
  startCrashlytics().recordError(sensitiveError);

  expect(jest.mocked(recordError).mock.calls).toEqual([[crashlytics, redactedError]]);
});

it('redacts an unhandled error before the Crashlytics handler receives it', () => {
  startCrashlytics();

  ErrorUtils.getGlobalHandler()(sensitiveError, true);

  expect(crashlyticsHandler.mock.calls).toEqual([[redactedError, true]]);
});

it('redacts an unhandled promise rejection', () => {
  startCrashlytics();
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, sensitiveError);

  expect(jest.mocked(recordError).mock.calls).toEqual([[crashlytics, redactedError]]);
});
