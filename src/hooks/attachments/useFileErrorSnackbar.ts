import { useCallback } from 'react';

import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { useDevice } from '@/services/device/DeviceContext';

/** Returns the handler for a file that could not be picked, converted or stored. */
export function useFileErrorSnackbar(): (error: Error) => void {
  const { crashReporter } = useDevice();
  const { showSnackbar } = useSnackbar();
  return useCallback(
    (error) => {
      crashReporter.recordError(error);
      showSnackbar({
        message: 'We couldn’t add that. Check your phone’s free space and try again.',
      });
    },
    [crashReporter, showSnackbar],
  );
}
