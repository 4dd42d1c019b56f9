import { useUserServices } from '@/hooks/session/useUserServices';
import type { Message } from '@/services/api/generated';
import { useDevice } from '@/services/device/DeviceContext';
import type { ForwardTarget } from '@/utils/chats/getForwardTargets';

import { useEnsureDirectChat } from './useEnsureDirectChat';

/** The returned function queues one copy per target, and returns the ids of their conversations. */
export function useForwardMessage(): (source: Message, targets: ForwardTarget[]) => string[] {
  const { outbox } = useUserServices();
  const { createUuid, playHaptic } = useDevice();
  const ensureDirectChat = useEnsureDirectChat();

  return (source, targets) => {
    const conversationIds = targets.map(({ kind, id }) =>
      kind === 'group' ? id : ensureDirectChat(id),
    );
    for (const conversationId of conversationIds) {
      outbox.enqueueCommand({
        type: 'forwardMessage',
        conversationId,
        messageId: createUuid(),
        source,
      });
    }
    playHaptic();
    return conversationIds;
  };
}
