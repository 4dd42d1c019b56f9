import type { Task } from '@/services/api/generated';

/** A task, or the heading of the tasks that follow it. */
export type TaskListItem = Task | string;

/** Puts `tasksToRate` first, under a heading, and lists each task once. */
export function groupCompletedTasks(tasksToRate: Task[], completedTasks: Task[]): TaskListItem[] {
  if (tasksToRate.length === 0) {
    return completedTasks;
  }
  const idsToRate = new Set(tasksToRate.map((task) => task.id));
  const otherTasks = completedTasks.filter((task) => !idsToRate.has(task.id));
  const otherSection = otherTasks.length > 0 ? ['Other completed tasks', ...otherTasks] : [];
  return ['To rate', ...tasksToRate, ...otherSection];
}
