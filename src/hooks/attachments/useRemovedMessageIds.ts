import { useEffect, useEffectEvent, useState } from 'react';

import { useUserServices } from '@/hooks/session/useUserServices';
import {
  coversMessage,
  isRemoval,
  type MessageReference,
  type Purge,
} from '@/services/cache/Purge';

/** Returns the ids of the `messages` that were deleted or closed to the user since the mount. */
export function useRemovedMessageIds(messages: MessageReference[]): string[] {
  const { purges } = useUserServices();
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const handlePurge = useEffectEvent((purge: Purge) => {
    const ids = messages.filter((message) => coversMessage(purge, message)).map(({ id }) => id);
    if (isRemoval(purge) && ids.length > 0) {
      setRemovedIds((earlierIds) => [...earlierIds, ...ids]);
    }
  });

  useEffect(() => purges.subscribe((purge) => handlePurge(purge)), [purges]);

  return removedIds;
}
