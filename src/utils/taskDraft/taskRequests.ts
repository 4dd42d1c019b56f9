import type { Deadline, Task, TaskRequest, TaskUpdate } from '@/services/api/generated';

import type { ValidTask } from './TaskDraft';

type RequestFields = Omit<TaskRequest, 'id' | 'conversationId' | 'card'>;

function getDeadline({ deadlineUtc }: ValidTask, timezone: string): Deadline | undefined {
  return deadlineUtc === null ? undefined : { utc: deadlineUtc, zone: timezone };
}

export function getRequestFields(task: ValidTask, timezone: string): RequestFields {
  const { title, description, assigneeId, watcherIds } = task;
  const deadline = getDeadline(task, timezone);
  return { title, description: description || undefined, assigneeId, watcherIds, deadline };
}

/** Returns only the fields in which `edited` differs from `original`, or null if there are none. */
export function getTaskUpdate(
  original: Pick<Task, 'title' | 'description' | 'deadlineUtc'>,
  edited: ValidTask,
  timezone: string,
): TaskUpdate | null {
  const { title, description } = edited;
  const deadline = getDeadline(edited, timezone);
  const deadlineUpdate = deadline ? { deadline } : { removeDeadline: true };
  const update = {
    ...(title !== original.title && { title }),
    ...(description !== (original.description ?? '') && { description }),
    ...(deadline?.utc !== original.deadlineUtc && deadlineUpdate),
  };
  return Object.keys(update).length > 0 ? update : null;
}
