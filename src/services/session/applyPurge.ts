import { createQuote } from '@/services/cache/messageHistory';
import { coversMessage, isRemoval, type Purge, type Removal } from '@/services/cache/Purge';
import { queryKeys } from '@/services/cache/queryKeys';

import {
  deleteDrafts,
  listDraftKeys,
  selectConversationDraft,
  updateConversationDraft,
} from './drafts';
import type { UserServices } from './userServices';

type PurgedStores = Pick<
  UserServices,
  'queryClient' | 'files' | 'transfers' | 'voicePlayback' | 'drafts' | 'whiteboardDrafts'
>;

function stopPlaybackAndDownloads({ transfers, voicePlayback }: PurgedStores, purge: Purge): void {
  if (coversMessage(purge, voicePlayback.getMessage())) {
    voicePlayback.stop();
  }
  transfers.cancelDownloads(({ message }) => coversMessage(purge, message));
}

function purgeFiles({ queryClient, files }: PurgedStores, purge: Purge): void {
  const purgedMessages = files
    .listMessages(purge.conversationId)
    .filter((message) => coversMessage(purge, message));
  if (purgedMessages.length > 0) {
    purgedMessages.forEach((message) => files.deleteDownloads(message));
    void queryClient.invalidateQueries({ queryKey: queryKeys.imageUris });
  }
}

function purgeDrafts({ drafts, whiteboardDrafts }: PurgedStores, purge: Removal): void {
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
export function applyPurge(stores: PurgedStores, purge: Purge): void {
  if (isRemoval(purge)) {
    purgeDrafts(stores, purge);
    stopPlaybackAndDownloads(stores, purge);
  }
  purgeFiles(stores, purge);
}
