import { useEffect } from 'react';

import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { useUserServices } from '@/hooks/session/useUserServices';
import { failureMessages } from '@/services/api/errorMessages';

/** Shows the reason whenever the server refuses a command. */
export function RefusalNotices(): null {
  const { outbox } = useUserServices();
  const { showSnackbar } = useSnackbar();
  useEffect(
    () =>
      outbox.subscribeToRefusals(({ code }) => showSnackbar({ message: failureMessages[code] })),
    [outbox, showSnackbar],
  );
  return null;
}
