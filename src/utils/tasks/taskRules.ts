import type {
  ErrorCode,
  Task,
  TaskAction,
  TaskActionType,
  TaskStatus,
} from '@/services/api/generated';

export const progressSteps = [0, 25, 50, 75, 100] as const;

const unfinishedStatuses: TaskStatus[] = ['open', 'in_progress'];

interface ActionRule {
  role: 'creator' | 'assignee';
  statuses: TaskStatus[];
}

const actionRules: Record<TaskActionType, ActionRule> = {
  accept: { role: 'assignee', statuses: ['open'] },
  set_progress: { role: 'assignee', statuses: unfinishedStatuses },
  complete: { role: 'assignee', statuses: unfinishedStatuses },
  decline: { role: 'assignee', statuses: unfinishedStatuses },
  cancel: { role: 'creator', statuses: unfinishedStatuses },
  reassign: { role: 'creator', statuses: [...unfinishedStatuses, 'declined'] },
};

export function isUnfinished(task: Task): boolean {
  return unfinishedStatuses.includes(task.status);
}

export function isOverdue(task: Task, now: number): boolean {
  return isUnfinished(task) && task.deadlineUtc !== undefined && now > Date.parse(task.deadlineUtc);
}

export function canRate(task: Task, userId: string): boolean {
  return (
    task.status === 'completed' &&
    !task.rating &&
    task.creatorId === userId &&
    task.assigneeId !== userId
  );
}

export function canEdit(task: Task, userId: string): boolean {
  return task.creatorId === userId && isUnfinished(task);
}

export function canManageWatchers(task: Task, userId: string): boolean {
  return task.creatorId === userId || task.assigneeId === userId;
}

export function getInvolvedUserIds(task: Task): string[] {
  return [...new Set([task.creatorId, task.assigneeId, ...task.watcherIds])];
}

export function isInvolved(task: Task, userId: string): boolean {
  return getInvolvedUserIds(task).includes(userId);
}

/** Returns the code with which the server would refuse the action, if it would. */
export function getActionErrorCode(
  task: Task,
  actionType: TaskActionType,
  userId: string,
): ErrorCode | undefined {
  const { role, statuses } = actionRules[actionType];
  if (!isInvolved(task, userId)) {
    return 'not_participant';
  }
  if (role === 'creator' && task.creatorId !== userId) {
    return 'not_creator';
  }
  if (role === 'assignee' && task.assigneeId !== userId) {
    return 'not_assignee';
  }
  return statuses.includes(task.status) ? undefined : 'invalid_status_change';
}

export function canPerformAction(task: Task, actionType: TaskActionType, userId: string): boolean {
  return getActionErrorCode(task, actionType, userId) === undefined;
}

/** Returns the task after an action that `canPerformAction` allows. */
export function applyTaskAction(task: Task, action: TaskAction, timestamp: string): Task {
  const { progress = task.progress, assigneeId = task.assigneeId } = action;
  const changedTask = { ...task, updatedAt: timestamp };
  switch (action.type) {
    case 'accept':
      return { ...changedTask, status: 'in_progress' };
    case 'set_progress':
      return progress === 100
        ? applyTaskAction(task, { type: 'complete' }, timestamp)
        : { ...changedTask, progress, status: progress > 0 ? 'in_progress' : task.status };
    case 'complete':
      return { ...changedTask, status: 'completed', progress: 100, completedAt: timestamp };
    case 'decline':
      return { ...changedTask, status: 'declined' };
    case 'cancel':
      return { ...changedTask, status: 'canceled' };
    case 'reassign': {
      const watcherIds = task.watcherIds.filter((watcherId) => watcherId !== assigneeId);
      return { ...changedTask, status: 'open', progress: 0, assigneeId, watcherIds };
    }
  }
}
