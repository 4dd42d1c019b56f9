import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { useUserServices } from '@/hooks/session/useUserServices';
import type { Message } from '@/services/api/generated';
import { useDevice } from '@/services/device/DeviceContext';
import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';
import { hasReaction } from '@/utils/messages/messageRules';

interface MessageCommands {
  toggleReaction: (emoji: string) => void;
  /** `pinnedMessage` is the conversation's current pin, which Undo restores. */
  togglePin: (pinnedMessage: Message | undefined) => void;
  setSaved: (isSaved: boolean) => void;
  deleteMessage: () => void;
}

export function useMessageCommands(message: DisplayedMessage): MessageCommands {
  const { outbox, userId } = useUserServices();
  const { playHaptic } = useDevice();
  const { showSnackbar } = useSnackbar();
  const { conversationId, id: messageId, pending } = message;

  function setPinnedMessage(pinnedMessage: Message | undefined): void {
    outbox.enqueueCommand({ type: 'setPinnedMessage', conversationId, message: pinnedMessage });
  }

  function enqueueSavedState(isSaved: boolean): void {
    outbox.enqueueCommand({ type: 'setMessageSaved', conversationId, messageId, isSaved });
  }

  function discardUnsentMessage(clientId: string): void {
    const editEntries = outbox.store
      .getState()
      .entries.filter(
        ({ command }) => command.type === 'editMessage' && command.messageId === messageId,
      );
    editEntries.forEach((entry) => outbox.discardEntry(entry.clientId));
    outbox.discardEntry(clientId);
  }

  return {
    toggleReaction: (emoji) => {
      const reaction = { emoji, isActive: !hasReaction(message, emoji, userId) };
      outbox.enqueueCommand({ type: 'setReaction', conversationId, messageId, reaction });
      playHaptic();
    },
    togglePin: (pinnedMessage) => {
      const isPinned = pinnedMessage?.id === messageId;
      setPinnedMessage(isPinned ? undefined : message);
      showSnackbar({
        message: isPinned ? 'Message unpinned' : 'Pinned for everyone',
        actions: [{ label: 'Undo', onPress: () => setPinnedMessage(pinnedMessage) }],
      });
    },
    setSaved: (isSaved) => {
      enqueueSavedState(isSaved);
      showSnackbar({
        message: isSaved ? 'Added to Saved messages' : 'Removed from Saved messages',
        actions: [{ label: 'Undo', onPress: () => enqueueSavedState(!isSaved) }],
      });
    },
    deleteMessage: () => {
      if (pending) {
        discardUnsentMessage(pending.clientId);
      } else {
        outbox.enqueueCommand({ type: 'deleteMessage', conversationId, messageId });
      }
    },
  };
}
