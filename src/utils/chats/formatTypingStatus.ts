import type { ConversationKind } from '@/services/api/generated';
import { formatNameList, getFirstName } from '@/utils/text/names';

export function formatTypingStatus(kind: ConversationKind, displayNames: string[]): string {
  if (kind === 'direct') {
    return 'typing…';
  }
  const verb = displayNames.length === 1 ? 'is' : 'are';
  return `${formatNameList(displayNames.map(getFirstName), 1)} ${verb} typing…`;
}
