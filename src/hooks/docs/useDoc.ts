import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getRequestState, type RequestState } from '@/hooks/cache/requestState';
import { useRow } from '@/hooks/cache/useTable';
import { useOutboxEntries } from '@/hooks/outbox/useOutboxEntries';
import { useUserId, useUserServices } from '@/hooks/session/useUserServices';
import { applyServerEvent } from '@/services/cache/applyServerEvent';
import { queryKeys } from '@/services/cache/queryKeys';
import { getCommandDocId } from '@/services/outbox/commandRules';
import { getDisplayedDoc, type DisplayedDoc } from '@/services/outbox/pending/pendingDocs';

/** Returns a cached or queued doc with its queued changes. It makes no request. */
export function useDoc(docId: string): DisplayedDoc | undefined {
  const userId = useUserId();
  const confirmed = useRow('docs', docId);
  const entries = useOutboxEntries(({ command }) => getCommandDocId(command) === docId);
  return useMemo(() => getDisplayedDoc(confirmed, entries, userId), [confirmed, entries, userId]);
}

/** Loads a doc while `isMissing`. Events and its conversation's catch-up then keep it current. */
export function useDocRequest(docId: string, isMissing: boolean): RequestState {
  const services = useUserServices();
  return getRequestState(
    useQuery({
      queryKey: queryKeys.docRequest(docId),
      queryFn: async ({ signal }) => {
        const { data } = await services.api.getDoc({ path: { docId }, signal });
        applyServerEvent(services, { type: 'docs:loaded', payload: [data] });
        return null;
      },
      staleTime: 0,
      enabled: isMissing,
    }),
  );
}
