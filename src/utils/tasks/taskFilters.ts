import type { Task, TaskFilter } from '@/services/api/generated';
import { compareByCreation, compareStrings } from '@/utils/sorting/compare';
import { matchesSearchQuery } from '@/utils/text/search';

import { canRate, isInvolved, isUnfinished } from './taskRules';

const filterPredicates: Record<TaskFilter, (task: Task, userId: string) => boolean> = {
  sent: (task, userId) => task.creatorId === userId && isUnfinished(task),
  received: (task, userId) => task.assigneeId === userId && task.status === 'open',
  in_progress: (task, userId) =>
    task.status === 'in_progress' && (task.creatorId === userId || task.assigneeId === userId),
  completed: (task) => task.status === 'completed',
  canceled: (task) => task.status === 'canceled' || task.status === 'declined',
  watching: (task, userId) => task.watcherIds.includes(userId) && isUnfinished(task),
  to_rate: canRate,
};

export const taskFilters = Object.keys(filterPredicates) as TaskFilter[];

/** The filters of the Tasks tab, in the order shown. */
export const tabFilters = ['sent', 'received', 'in_progress', 'completed', 'canceled'] as const;

export type TabFilter = (typeof tabFilters)[number];

const unfinishedFilters: TaskFilter[] = ['sent', 'received', 'in_progress', 'watching'];

export function matchesTaskFilter(task: Task, filter: TaskFilter, userId: string): boolean {
  return filterPredicates[filter](task, userId) && isInvolved(task, userId);
}

/** Reports whether every word of `query` occurs in the title or the description. */
export function matchesTaskQuery({ title, description = '' }: Task, query: string): boolean {
  return matchesSearchQuery(`${title} ${description}`, query);
}

const latestTimestamp = '9999-12-31T23:59:59.999Z';

function compareByDeadline(first: Task, second: Task): number {
  return (
    compareStrings(first.deadlineUtc ?? latestTimestamp, second.deadlineUtc ?? latestTimestamp) ||
    compareByCreation(second, first)
  );
}

export function compareByLastChange(first: Task, second: Task): number {
  return compareStrings(second.updatedAt, first.updatedAt) || compareStrings(second.id, first.id);
}

/** Returns the order in which the server lists a filter. */
export function getTaskComparator(filter: TaskFilter): (first: Task, second: Task) => number {
  return unfinishedFilters.includes(filter) ? compareByDeadline : compareByLastChange;
}
