import { createCrashReporter } from './createCrashReporter';
import { startCrashlytics } from './startCrashlytics';

jest.mock('./startCrashlytics');

beforeEach(() => jest.clearAllMocks());

it.each([
  { isDevelopment: false, hasFirebase: true, startCount: 1 },
  { isDevelopment: false, hasFirebase: false, startCount: 0 },
  { isDevelopment: true, hasFirebase: true, startCount: 0 },
])(
  'starts Crashlytics $startCount times for isDevelopment=$isDevelopment, hasFirebase=$hasFirebase',
  ({ startCount, ...buildConfig }) => {
    createCrashReporter(buildConfig);

    expect(startCrashlytics).toHaveBeenCalledTimes(startCount);
  },
);
