import type { CrashReporter } from './DeviceServices';
import { startCrashlytics } from './startCrashlytics';

interface BuildConfig {
  isDevelopment: boolean;
  hasFirebase: boolean;
}

export function createCrashReporter({ isDevelopment, hasFirebase }: BuildConfig): CrashReporter {
  if (isDevelopment) {
    return { recordError: (error) => console.error(error) };
  }
  return hasFirebase ? startCrashlytics() : { recordError: () => undefined };
}
