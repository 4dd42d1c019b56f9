import { useEffect, useEffectEvent } from 'react';

import { useUserServices } from '@/hooks/session/useUserServices';

/** Calls `listener` for each attachment that is queued for the conversation, from any screen. */
export function useAttachmentQueuedListener(conversationId: string, listener: () => void): void {
  const { outbox } = useUserServices();
  const notifyListener = useEffectEvent(listener);

  useEffect(
    () =>
      outbox.store.subscribe(({ entries }, previousState) => {
        const command = entries[previousState.entries.length]?.command;
        if (command?.type === 'sendAttachment' && command.conversationId === conversationId) {
          notifyListener();
        }
      }),
    [outbox, conversationId],
  );
}
