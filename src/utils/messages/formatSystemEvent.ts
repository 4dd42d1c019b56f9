import type { SystemEvent } from '@/services/api/generated';
import { formatNameList, getFirstName } from '@/utils/text/names';
import { formatDateTime } from '@/utils/time/formatDate';
import type { TimeContext } from '@/utils/time/TimeContext';

export interface ViewerContext {
  userId: string;
  getDisplayName: (userId: string) => string;
  timeContext: TimeContext;
}

const maxListedNameCount = 3;

/** The viewer comes first, so that "you" is never folded into "2 others". */
function formatUsers(userIds: string[], viewer: ViewerContext): string {
  const otherNames = userIds
    .filter((userId) => userId !== viewer.userId)
    .map((userId) => getFirstName(viewer.getDisplayName(userId)));
  const names = userIds.includes(viewer.userId) ? ['you', ...otherNames] : otherNames;
  return formatNameList(names, maxListedNameCount);
}

/** Returns the sentence of a system message, from the viewer's side and in their timezone. */
export function formatSystemEvent(
  event: SystemEvent,
  actorId: string,
  viewer: ViewerContext,
): string {
  const { userIds = [], text, progress = 0, deadlineUtc } = event;
  const isViewerActor = actorId === viewer.userId;
  const actor = isViewerActor ? 'You' : formatUsers([actorId], viewer);
  const isReflexive = userIds.length === 1 && userIds[0] === actorId;
  const reflexivePronoun = isViewerActor ? 'yourself' : 'themselves';
  const users = isReflexive ? reflexivePronoun : formatUsers(userIds, viewer);

  switch (event.type) {
    case 'task_card':
      return `${actor} assigned a task to ${users}`;
    case 'task_assigned':
      return `${actor} assigned this task to ${users}`;
    case 'task_accepted':
      return `${actor} accepted this task`;
    case 'task_progress_changed':
      return `${actor} set progress to ${progress}%`;
    case 'task_completed':
      return `${actor} completed this task`;
    case 'task_declined':
      return `${actor} declined this task: “${text}”`;
    case 'task_canceled':
      return `${actor} canceled this task`;
    case 'task_reassigned':
      return `${actor} reassigned this task to ${users}`;
    case 'task_renamed':
      return `${actor} renamed this task to “${text}”`;
    case 'task_description_changed':
      return `${actor} changed the description`;
    case 'task_deadline_changed':
      return deadlineUtc
        ? `${actor} set the deadline to ${formatDateTime(deadlineUtc, viewer.timeContext)}`
        : `${actor} removed the deadline`;
    case 'task_assignee_removed':
      return `This task was declined because ${formatUsers(userIds, viewer)} left the workspace`;
    case 'watchers_added':
      return `${actor} added ${users} as ${userIds.length === 1 ? 'a watcher' : 'watchers'}`;
    case 'watcher_removed':
      return isReflexive ? `${actor} stopped watching` : `${actor} removed ${users} as a watcher`;
    case 'group_created':
      return `${actor} created the group “${text}”`;
    case 'group_renamed':
      return `${actor} renamed the group to “${text}”`;
    case 'participants_added':
      return `${actor} added ${users}`;
    case 'participant_removed':
      return isReflexive ? `${actor} left` : `${actor} removed ${users}`;
  }
}
