import { millisecondsInMinute } from 'date-fns/constants';

import type { Message } from '@/services/api/generated';
import { getDayKey } from '@/utils/time/formatDate';

import { isNotice } from './messageRules';

const maxGroupGapMs = 10 * millisecondsInMinute;

export interface MessageGrouping {
  startsDay: boolean;
  /** The first message of a group has the tail, the avatar and the sender's name. */
  startsGroup: boolean;
}

export function getMessageGrouping(
  message: Message,
  previous: Message | undefined,
  timezone: string,
): MessageGrouping {
  // A message that has been unsent since yesterday follows today's, and starts no day.
  const startsDay =
    !previous || getDayKey(message.createdAt, timezone) > getDayKey(previous.createdAt, timezone);
  const startsGroup =
    startsDay ||
    isNotice(previous) ||
    previous.senderId !== message.senderId ||
    Date.parse(message.createdAt) - Date.parse(previous.createdAt) > maxGroupGapMs;
  return { startsDay, startsGroup };
}
