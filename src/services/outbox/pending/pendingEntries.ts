import { isRefusal } from '@/services/api/requestFailure';

import type { CommandType, OutboxEntry } from '../commands';

const creationTypes: CommandType[] = [
  'createTask',
  'createGroup',
  'sendMessage',
  'sendAttachment',
  'sendDoc',
];

/** A refused change is rolled back. A refused creation stays on screen, marked as not sent. */
export function isDisplayed(entry: OutboxEntry): boolean {
  return !isRefusal(entry.failure) || creationTypes.includes(entry.command.type);
}
