import { useUserServices } from '@/hooks/session/useUserServices';
import type { Task } from '@/services/api/generated';

interface WatcherCommands {
  addWatchers: (userIds: string[]) => void;
  removeWatcher: (userId: string) => void;
}

export function useWatcherCommands({ id: taskId, conversationId }: Task): WatcherCommands {
  const { outbox } = useUserServices();
  return {
    addWatchers: (userIds) => {
      if (userIds.length > 0) {
        outbox.enqueueCommand({ type: 'addWatchers', taskId, conversationId, userIds });
      }
    },
    removeWatcher: (userId) => {
      outbox.enqueueCommand({ type: 'removeWatcher', taskId, conversationId, userId });
    },
  };
}
