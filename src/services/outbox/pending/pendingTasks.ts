import type { Task, TaskUpdate } from '@/services/api/generated';
import { applyTaskAction, canPerformAction } from '@/utils/tasks/taskRules';

import type { Command, OutboxEntry } from '../commands';
import { isDisplayed } from './pendingEntries';

export function getCommandTaskId(command: Command): string | undefined {
  if (command.type === 'createTask') {
    return command.task.id;
  }
  return 'taskId' in command ? command.taskId : undefined;
}

function addWatchers(task: Task, userIds: string[]): Task {
  const watcherIds = [...new Set([...task.watcherIds, ...userIds])].filter(
    (userId) => userId !== task.creatorId && userId !== task.assigneeId,
  );
  return { ...task, watcherIds };
}

export function createPendingTask(
  { workspaceId, conversationId, task }: Command<'createTask'>,
  creatorId: string,
  createdAt: string,
): Task {
  const { id, title, description, assigneeId, deadline, watcherIds = [] } = task;
  return addWatchers(
    {
      id,
      workspaceId,
      conversationId,
      title,
      description,
      creatorId,
      assigneeId,
      watcherIds: [],
      deadlineUtc: deadline?.utc,
      deadlineZone: deadline?.zone,
      status: 'open',
      progress: 0,
      createdAt,
      updatedAt: createdAt,
    },
    watcherIds,
  );
}

function applyUpdate(task: Task, update: TaskUpdate): Task {
  const { title = task.title, description = task.description, deadline, removeDeadline } = update;
  const editedTask = { ...task, title, description: description || undefined };
  return deadline || removeDeadline
    ? { ...editedTask, deadlineUtc: deadline?.utc, deadlineZone: deadline?.zone }
    : editedTask;
}

// The socket event of a write can arrive before its response, so each case is idempotent.
function applyEntry(task: Task, { command, createdAt }: OutboxEntry, userId: string): Task {
  switch (command.type) {
    case 'updateTask':
      return applyUpdate(task, command.update);
    case 'performTaskAction':
      return canPerformAction(task, command.action.type, userId)
        ? applyTaskAction(task, command.action, createdAt)
        : task;
    case 'addWatchers':
      return addWatchers(task, command.userIds);
    case 'removeWatcher':
      return { ...task, watcherIds: task.watcherIds.filter((id) => id !== command.userId) };
    case 'rateTask':
      return { ...task, rating: task.rating ?? { ...command.rating, raterId: userId, createdAt } };
    default:
      return task;
  }
}

/** Returns, by id, each task that `entries` create or change, as it will be once they are sent. */
export function getPendingTasks(
  getConfirmedTask: (taskId: string) => Task | undefined,
  entries: OutboxEntry[],
  userId: string,
): Map<string, Task> {
  const pendingTasks = new Map<string, Task>();
  for (const entry of entries.filter(isDisplayed)) {
    const { command, createdAt } = entry;
    const taskId = getCommandTaskId(command);
    const task = taskId && (pendingTasks.get(taskId) ?? getConfirmedTask(taskId));
    if (task) {
      pendingTasks.set(task.id, applyEntry(task, entry, userId));
    } else if (command.type === 'createTask') {
      pendingTasks.set(command.task.id, createPendingTask(command, userId, createdAt));
    }
  }
  return pendingTasks;
}
