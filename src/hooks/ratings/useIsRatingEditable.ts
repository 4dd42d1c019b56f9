import { useUserId } from '@/hooks/session/useUserServices';
import type { Task } from '@/services/api/generated';
import { canRate } from '@/utils/tasks/taskRules';

import { useWaitingRating } from './useWaitingRatings';

/** Reports whether the user can rate `task`, or still change a one-tap rating of it. */
export function useIsRatingEditable(task: Task): boolean {
  const userId = useUserId();
  const waitingRating = useWaitingRating(task.id);
  return canRate(task, userId) || waitingRating !== undefined;
}
