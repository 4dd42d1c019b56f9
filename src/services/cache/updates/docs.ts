import type { Doc } from '@/services/api/generated';
import { selectNewerVersion } from '@/utils/sorting/compare';

import type { CacheContext } from '../CacheContext';
import type { MessageHistory } from '../messageHistory';
import { queryKeys } from '../queryKeys';
import { getRow, setRows } from '../tables';

/** A response can arrive after the event that deleted its doc. */
function isDeleted({ queryClient }: CacheContext, doc: Doc): boolean {
  const history = queryClient.getQueryData<MessageHistory>(queryKeys.history(doc.conversationId));
  return history?.messages.some(({ id, deletedAt }) => id === doc.messageId && deletedAt) ?? false;
}

export function storeDocs(cache: CacheContext, docs: Doc[]): void {
  const newestDocs = docs
    .filter((doc) => !isDeleted(cache, doc))
    .map((doc) => selectNewerVersion(getRow(cache.queryClient, 'docs', doc.id), doc));
  setRows(cache.queryClient, 'docs', newestDocs);
}
