import { useFeedCommands } from '@/hooks/feed/useFeedCommands';
import { useUserServices } from '@/hooks/session/useUserServices';
import type { RatingRequest, Task } from '@/services/api/generated';
import { useDevice } from '@/services/device/DeviceContext';
import type { Command } from '@/services/outbox/commands';

const undoWindowMs = 5000;
/** Covers hearing the announcement and moving the focus to the snackbar. */
const screenReaderUndoWindowMs = 30_000;

interface RatingCommands {
  /** Queues `stars` for the end of the undo window. */
  rateWithUndo: (stars: number) => void;
  submitRating: (rating: RatingRequest) => void;
}

/** Either command replaces a rating of `task` that is still waiting. */
export function useRatingCommands(task: Task): RatingCommands {
  const { outbox } = useUserServices();
  const { clock, screenReader } = useDevice();
  const { markTaskUpdatesRead } = useFeedCommands();

  function createCommand(rating: RatingRequest): Command {
    return { type: 'rateTask', taskId: task.id, conversationId: task.conversationId, rating };
  }

  return {
    rateWithUndo: (stars) => {
      const delayMs = screenReader.isEnabled() ? screenReaderUndoWindowMs : undoWindowMs;
      outbox.enqueueCommand(createCommand({ stars }), { notBefore: clock.getNow() + delayMs });
      markTaskUpdatesRead(task.id);
    },
    submitRating: (rating) => {
      outbox.enqueueCommand(createCommand(rating));
    },
  };
}
