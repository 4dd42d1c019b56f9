import { useEffect } from 'react';

import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { useUserServices } from '@/hooks/session/useUserServices';
import { failureMessages } from '@/services/api/errorMessages';
import type { CommandType } from '@/services/outbox/commands';

/** The user does not issue these knowingly, so a reason would refer to nothing that they did. */
const silentTypes: CommandType[] = ['markConversationRead', 'markFeedRead'];

/** Shows the reason whenever the server refuses a command of the user. */
export function RefusalNotices(): null {
  const { outbox } = useUserServices();
  const { showSnackbar } = useSnackbar();
  useEffect(
    () =>
      outbox.subscribeToRefusals(({ code }, { type }) => {
        if (!silentTypes.includes(type)) {
          showSnackbar({ message: failureMessages[code] });
        }
      }),
    [outbox, showSnackbar],
  );
  return null;
}
