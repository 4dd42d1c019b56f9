import type {
  ConversationFilter,
  ConversationSummary,
  Counts,
  Task,
} from '@/services/api/generated';
import { matchesConversationFilter } from '@/utils/chats/conversationFilters';
import { matchesTaskFilter, taskFilters } from '@/utils/tasks/taskFilters';

type CountName = keyof Counts;

/** The counts that included an entity before and after it changed. */
export interface CountChange {
  before: CountName[];
  after: CountName[];
}

const chatCountFilters: [CountName, ConversationFilter][] = [
  ['unreadChats', 'unread'],
  ['groupChats', 'groups'],
  ['archivedChats', 'archived'],
];

export function getTaskCountNames(task: Task | undefined, userId: string): CountName[] {
  return taskFilters.filter((filter) => task && matchesTaskFilter(task, filter, userId));
}

export function getChatCountNames(summary: ConversationSummary | undefined): CountName[] {
  return chatCountFilters
    .filter(([, filter]) => summary && matchesConversationFilter(summary, filter))
    .map(([countName]) => countName);
}

export function applyCountChange(counts: Counts, { before, after }: CountChange): Counts {
  const result = { ...counts };
  for (const countName of after) {
    result[countName] += 1;
  }
  for (const countName of before) {
    result[countName] = Math.max(0, result[countName] - 1);
  }
  return result;
}
