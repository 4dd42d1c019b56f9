import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from './DeviceServices';

export function createScreenReader(): ScreenReader {
  let isEnabled = false;

  function storeState(value: boolean): void {
    isEnabled = value;
  }

  AccessibilityInfo.addEventListener('screenReaderChanged', storeState);
  void AccessibilityInfo.isScreenReaderEnabled().then(storeState);
  return { isEnabled: () => isEnabled };
}
