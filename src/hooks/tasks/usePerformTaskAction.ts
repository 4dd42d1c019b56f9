import { useFeedCommands } from '@/hooks/feed/useFeedCommands';
import { useUserServices } from '@/hooks/session/useUserServices';
import type { Task, TaskAction } from '@/services/api/generated';
import { useDevice } from '@/services/device/DeviceContext';

export function usePerformTaskAction(): (task: Task, action: TaskAction) => void {
  const { outbox } = useUserServices();
  const { playHaptic } = useDevice();
  const { markTaskUpdatesRead } = useFeedCommands();

  return ({ id: taskId, conversationId }, action) => {
    outbox.enqueueCommand({ type: 'performTaskAction', taskId, conversationId, action });
    markTaskUpdatesRead(taskId);
    playHaptic();
  };
}
