import type { FeedItem, FeedItemType, TaskStatus } from '@/services/api/generated';
import { convertBodyToPlainText, type DisplayNameLookup } from '@/utils/mentions/messageBody';
import { formatScore } from '@/utils/ratings/scores';
import { formatDeadline } from '@/utils/time/formatDeadline';
import type { TimeContext } from '@/utils/time/TimeContext';

/** A feed item's type, with `status_changed` split by the new status. */
export type FeedEvent = Exclude<FeedItemType, 'status_changed'> | TaskStatus;

const actionLabels: Record<FeedEvent, string> = {
  task_assigned: 'assigned you',
  watcher_added: 'added you as a watcher',
  open: 'reassigned',
  in_progress: 'accepted',
  completed: 'completed',
  declined: 'declined',
  canceled: 'canceled',
  progress_changed: 'updated progress',
  deadline_changed: 'moved the deadline',
  rated: 'rated your work',
  mentioned: 'mentioned you',
};

export function getFeedEvent({ type, status = 'open' }: FeedItem): FeedEvent {
  return type === 'status_changed' ? status : type;
}

/** The words after the actor's name. */
export function formatFeedAction(feedItem: FeedItem): string {
  if (feedItem.type === 'deadline_changed' && !feedItem.deadlineUtc) {
    return 'removed the deadline';
  }
  if (feedItem.type === 'deadline_changed' && !feedItem.previousDeadlineUtc) {
    return 'set a deadline';
  }
  return actionLabels[getFeedEvent(feedItem)];
}

/** The text alternative of what a card shows under its title. */
export function describeFeedChange(
  feedItem: FeedItem,
  context: TimeContext,
  getDisplayName: DisplayNameLookup,
): string | undefined {
  const { previousDeadlineUtc, deadlineUtc, stars, messageBody = '' } = feedItem;
  switch (feedItem.type) {
    case 'task_assigned':
    case 'watcher_added':
      return undefined;
    case 'status_changed':
      return feedItem.reason;
    case 'progress_changed':
      return `${feedItem.progress}%`;
    case 'deadline_changed':
      return [
        previousDeadlineUtc && `was ${formatDeadline(previousDeadlineUtc, context)}`,
        deadlineUtc && `now ${formatDeadline(deadlineUtc, context)}`,
      ]
        .filter(Boolean)
        .join(', ');
    case 'rated':
      return stars === undefined ? undefined : formatScore(stars);
    case 'mentioned':
      return convertBodyToPlainText(messageBody, getDisplayName);
  }
}
