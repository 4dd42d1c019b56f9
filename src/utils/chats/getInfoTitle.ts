import type { Conversation } from '@/services/api/generated';

/** The title of a conversation's info screen, and of the menu items that open it. */
export function getInfoTitle(conversation: Conversation | undefined): string {
  return conversation?.kind === 'group' ? 'Group info' : 'Chat info';
}
