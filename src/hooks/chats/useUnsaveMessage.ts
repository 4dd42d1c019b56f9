import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { useUserServices } from '@/hooks/session/useUserServices';
import type { Message } from '@/services/api/generated';

/** The returned function removes a message from Saved messages, and offers Undo. */
export function useUnsaveMessage(): (message: Message) => void {
  const { outbox } = useUserServices();
  const { showSnackbar } = useSnackbar();

  return ({ id: messageId, conversationId }) => {
    function setSaved(isSaved: boolean): void {
      outbox.enqueueCommand({ type: 'setMessageSaved', conversationId, messageId, isSaved });
    }
    setSaved(false);
    showSnackbar({
      message: 'Removed from Saved messages',
      actions: [{ label: 'Undo', onPress: () => setSaved(true) }],
    });
  };
}
