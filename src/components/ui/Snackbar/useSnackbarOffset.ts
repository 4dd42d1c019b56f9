import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useSnackbar } from './SnackbarProvider';

/**
 * Keeps snackbars above a bottom bar while the caller's screen is focused.
 * `heightDp` is the bar's height without the bottom safe-area inset. Offsets add up.
 */
export function useSnackbarOffset(heightDp: number): void {
  const { addOffset } = useSnackbar();
  useFocusEffect(useCallback(() => addOffset(heightDp), [addOffset, heightDp]));
}
