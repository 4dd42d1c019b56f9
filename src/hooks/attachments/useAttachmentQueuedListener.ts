import { useEffect, useEffectEvent } from 'react';

import { useUserServices } from '@/hooks/session/useUserServices';

/** Calls `listener` for each attachment or doc queued for the conversation, from any screen. */
export function useAttachmentQueuedListener(conversationId: string, listener: () => void): void {
  const { outbox } = useUserServices();
  const notifyListener = useEffectEvent(listener);

  useEffect(
    () =>
      outbox.store.subscribe(({ entries }, previousState) => {
        const command = entries[previousState.entries.length]?.command;
        const isShared = command?.type === 'sendAttachment' || command?.type === 'sendDoc';
        if (isShared && command.conversationId === conversationId) {
          notifyListener();
        }
      }),
    [outbox, conversationId],
  );
}
