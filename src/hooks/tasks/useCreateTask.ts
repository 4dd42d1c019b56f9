import { useUserServices } from '@/hooks/session/useUserServices';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import type { TaskRequest } from '@/services/api/generated';
import { useDevice } from '@/services/device/DeviceContext';

export interface NewTask extends Omit<TaskRequest, 'id' | 'conversationId' | 'card'> {
  /** The conversation that gets a live card for the task. */
  sourceConversationId?: string;
}

/** The returned function queues the task and returns its id. */
export function useCreateTask(): (newTask: NewTask) => string {
  const { outbox } = useUserServices();
  const { createUuid, playHaptic } = useDevice();
  const workspaceId = useWorkspaceId();

  return ({ sourceConversationId, ...fields }) => {
    const id = createUuid();
    const card = sourceConversationId
      ? { conversationId: sourceConversationId, messageId: createUuid() }
      : undefined;
    outbox.enqueueCommand({
      type: 'createTask',
      workspaceId,
      conversationId: createUuid(),
      task: { ...fields, id, card },
    });
    playHaptic();
    return id;
  };
}
