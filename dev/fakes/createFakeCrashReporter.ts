import type { CrashReporter } from '@/services/device/DeviceServices';

export interface FakeCrashReporter extends CrashReporter {
  recordedErrors: Error[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const recordedErrors: Error[] = [];
  return {
    recordError: (error) => {
      recordedErrors.push(error);
    },
    recordedErrors,
  };
}
