import { useUserServices } from '@/hooks/session/useUserServices';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import { useDevice } from '@/services/device/DeviceContext';
import type { GroupFields } from '@/utils/chats/groupRules';

/** The returned function queues the group and returns its conversation id. */
export function useCreateGroup(): (fields: GroupFields) => string {
  const { outbox } = useUserServices();
  const { createUuid, playHaptic } = useDevice();
  const workspaceId = useWorkspaceId();

  return (fields) => {
    const conversationId = createUuid();
    outbox.enqueueCommand({ type: 'createGroup', workspaceId, conversationId, ...fields });
    playHaptic();
    return conversationId;
  };
}
