import { QueryObserver } from '@tanstack/react-query';

import type { CacheContext } from '@/services/cache/CacheContext';
import type { MessageHistory } from '@/services/cache/messageHistory';
import { queryKeys } from '@/services/cache/queryKeys';
import { getTable, getValues } from '@/services/cache/tables';
import { listCachedConversationIds, purgeConversations } from '@/services/cache/updates/removals';
import type { Unsubscribe } from '@/services/device/DeviceServices';
import { findCreationEntry } from '@/services/outbox/pending/pendingConversations';
import { splitIntoBatches } from '@/utils/splitIntoBatches';
import { LIMITS } from '@/utils/text/limits';

import type { UserServices } from './userServices';

type CheckedStores = CacheContext &
  Pick<UserServices, 'outbox' | 'drafts' | 'whiteboardDrafts' | 'files'>;

/** Returns the conversations of which the device holds anything, except those not yet created. */
function listStoredConversationIds(stores: CheckedStores): string[] {
  const { queryClient, outbox, drafts, whiteboardDrafts, files } = stores;
  const histories = queryClient.getQueriesData<MessageHistory>({ queryKey: queryKeys.histories });
  const conversationIds = new Set([
    ...listCachedConversationIds(queryClient),
    ...getValues(getTable(queryClient, 'docs')).map((doc) => doc.conversationId),
    ...histories.flatMap(([, history]) => history?.messages[0]?.conversationId ?? []),
    ...Object.keys(drafts.getState().conversations),
    ...whiteboardDrafts.listTargets().map((target) => target.conversationId),
    ...files.listConversationIds(),
  ]);
  const { entries } = outbox.store.getState();
  return [...conversationIds].filter((id) => !findCreationEntry(id, entries));
}

async function purgeDeniedConversations(stores: CheckedStores, signal: AbortSignal): Promise<null> {
  for (const ids of splitIntoBatches(listStoredConversationIds(stores), LIMITS.maxPageSize)) {
    const { data } = await stores.api.listDeniedConversations({ query: { ids }, signal });
    if (data.conversationIds.length > 0) {
      purgeConversations(stores, data.conversationIds);
    }
  }
  return null;
}

/** Makes each catch-up purge the conversations whose `conversation:removed` event was missed. */
export function startAccessCheck(stores: CheckedStores): Unsubscribe {
  // Catch-up refetches every query that has an observer. `initialData` leaves the first run to it.
  const observer = new QueryObserver(stores.queryClient, {
    queryKey: queryKeys.accessCheck,
    queryFn: ({ signal }) => purgeDeniedConversations(stores, signal),
    initialData: null,
  });
  return observer.subscribe(() => undefined);
}
