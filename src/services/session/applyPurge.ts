import { createQuote } from '@/services/cache/messageHistory';
import { coversMessage, type Purge } from '@/services/cache/Purge';
import { queryKeys } from '@/services/cache/queryKeys';

import {
  deleteDrafts,
  listDraftKeys,
  selectConversationDraft,
  updateConversationDraft,
} from './drafts';
import type { UserServices } from './userServices';

type DownloadStores = Pick<UserServices, 'queryClient' | 'files' | 'transfers' | 'voicePlayback'>;
type DraftStores = Pick<UserServices, 'drafts' | 'whiteboardDrafts'>;

function purgeDownloads(stores: DownloadStores, purge: Purge): void {
  const { queryClient, files, transfers, voicePlayback } = stores;
  if (coversMessage(purge, voicePlayback.getMessage())) {
    voicePlayback.stop();
  }
  transfers.cancelDownloads(({ message }) => coversMessage(purge, message));
  const purgedMessages = files
    .listMessages(purge.conversationId)
    .filter((message) => coversMessage(purge, message));
  if (purgedMessages.length > 0) {
    purgedMessages.forEach((message) => files.deleteDownloads(message));
    void queryClient.invalidateQueries({ queryKey: queryKeys.imageUris });
  }
}

function purgeDrafts({ drafts, whiteboardDrafts }: DraftStores, purge: Purge): void {
  if (purge.type === 'historyReplaced') {
    return;
  }
  const { conversationId } = purge;
  for (const target of whiteboardDrafts.listTargets()) {
    if (coversMessage(purge, target)) {
      whiteboardDrafts.deleteDraft(target);
    }
  }
  const { replyTo } = selectConversationDraft(drafts.getState(), conversationId);
  if (purge.type === 'accessLost') {
    // The key of a task form contains the id of the conversation from which it was opened.
    deleteDrafts(
      drafts,
      listDraftKeys(drafts.getState()).filter((key) => key.includes(conversationId)),
    );
  } else if (replyTo?.id === purge.message.id) {
    updateConversationDraft(drafts, conversationId, { replyTo: createQuote(purge.message) });
  }
}

/** Erases the downloads and drafts of purged content. Outbox entries stay for the user to review. */
export function applyPurge(stores: DownloadStores & DraftStores, purge: Purge): void {
  purgeDrafts(stores, purge);
  purgeDownloads(stores, purge);
}
