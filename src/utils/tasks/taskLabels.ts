import type { Task, TaskStatus } from '@/services/api/generated';
import { getFirstName } from '@/utils/text/names';
import { formatDeadline } from '@/utils/time/formatDeadline';
import type { TimeContext } from '@/utils/time/TimeContext';

import { isOverdue } from './taskRules';

export const statusLabels: Record<TaskStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  completed: 'Completed',
  declined: 'Declined',
  canceled: 'Canceled',
};

/** "Tomorrow, 18:00", "Overdue · Today, 09:00" or "Done late"; `undefined` without a deadline. */
export function formatTaskDeadline(task: Task, context: TimeContext): string | undefined {
  if (!task.deadlineUtc) {
    return undefined;
  }
  const deadline = formatDeadline(task.deadlineUtc, context);
  return isOverdue(task, context.now)
    ? `Overdue · ${deadline}`
    : (formatCompletion(task) ?? deadline);
}

/** Returns `undefined` unless the task is completed and has a deadline. */
export function formatCompletion({ completedAt, deadlineUtc }: Task): string | undefined {
  if (!completedAt || !deadlineUtc) {
    return undefined;
  }
  return completedAt <= deadlineUtc ? 'Done on time' : 'Done late';
}

interface OtherParty {
  userId: string;
  label: string;
}

/** Returns the user on the other side of the task from `viewerId`. A watcher sees both sides. */
export function getOtherParty(
  { creatorId, assigneeId }: Task,
  viewerId: string,
  getDisplayName: (userId: string) => string,
): OtherParty {
  const creatorName = getDisplayName(creatorId);
  const assigneeName = getDisplayName(assigneeId);
  if (viewerId === creatorId) {
    const label = viewerId === assigneeId ? 'To yourself' : `To ${assigneeName}`;
    return { userId: assigneeId, label };
  }
  if (viewerId === assigneeId) {
    return { userId: creatorId, label: `From ${creatorName}` };
  }
  const label = `${getFirstName(creatorName)} to ${getFirstName(assigneeName)}`;
  return { userId: assigneeId, label };
}

/** "Lena assigned a task to Marcus": all that a user who is not involved may know. */
export function formatAssignment(
  { creatorId, assigneeId }: Pick<Task, 'creatorId' | 'assigneeId'>,
  viewerId: string,
  getDisplayName: (userId: string) => string,
): string {
  const isOwnTask = creatorId === viewerId;
  const creator = isOwnTask ? 'You' : getFirstName(getDisplayName(creatorId));
  if (assigneeId === creatorId) {
    return `${creator} assigned a task to ${isOwnTask ? 'yourself' : 'themselves'}`;
  }
  const assignee = assigneeId === viewerId ? 'you' : getFirstName(getDisplayName(assigneeId));
  return `${creator} assigned a task to ${assignee}`;
}
