import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Calls `onBack` in place of Android's back navigation while `isActive` is true.
 * Of several active handlers, only the one that became active last is called.
 */
export function useBackHandler(isActive: boolean, onBack: () => void): void {
  // In React 19.2, `useEffectEvent` keeps its first callback inside a memoized component.
  const onBackRef = useRef(onBack);

  useEffect(() => {
    onBackRef.current = onBack;
  }, [onBack]);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
