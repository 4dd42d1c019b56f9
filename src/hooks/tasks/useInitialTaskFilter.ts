import { useEffect } from 'react';

import { useUserServices } from '@/hooks/session/useUserServices';
import type { Counts } from '@/services/api/generated';

/** Selects Received for a user who has chosen no filter and would find Sent empty. */
export function useInitialTaskFilter(counts: Counts | undefined): void {
  const { preferences } = useUserServices();
  const hasOnlyReceived = counts !== undefined && counts.sent === 0 && counts.received > 0;

  useEffect(() => {
    if (hasOnlyReceived && !preferences.getState().taskFilter) {
      preferences.setState({ taskFilter: 'received' });
    }
  }, [hasOnlyReceived, preferences]);
}
