import { useIsFocused } from '@react-navigation/native';

import { useBackHandler } from './useBackHandler';

/**
 * Calls `onBack` in place of Android's back navigation while its screen is focused. It is a
 * component, so that a change of focus does not render that screen.
 */
export function ScreenBackHandler({ onBack }: { onBack: () => void }): null {
  useBackHandler(useIsFocused(), onBack);
  return null;
}
