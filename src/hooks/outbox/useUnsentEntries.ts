import { getCommandLabel } from '@/components/outbox/commandLabels';
import type { OutboxEntry } from '@/services/outbox/commands';

import { useOutboxEntries } from './useOutboxEntries';

/** Returns the outbox entries that the app lists as unsent. */
export function useUnsentEntries(): OutboxEntry[] {
  return useOutboxEntries(({ command }) => getCommandLabel(command) !== undefined);
}
