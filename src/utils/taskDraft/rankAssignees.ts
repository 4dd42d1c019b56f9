import type { Task } from '@/services/api/generated';
import { compareByCreation } from '@/utils/sorting/compare';

/**
 * Orders `memberIds`, without `userId`: first those who were last assigned a task by `userId`,
 * then those who last assigned one to `userId`, then the others in their given order.
 */
export function rankAssignees(tasks: Task[], memberIds: string[], userId: string): string[] {
  const newestTasks = [...tasks].sort((first, second) => compareByCreation(second, first));
  const rankedIds = new Set([
    ...newestTasks.filter((task) => task.creatorId === userId).map((task) => task.assigneeId),
    ...newestTasks.filter((task) => task.assigneeId === userId).map((task) => task.creatorId),
    ...memberIds,
  ]);
  const eligibleIds = new Set(memberIds);
  return [...rankedIds].filter((id) => id !== userId && eligibleIds.has(id));
}
