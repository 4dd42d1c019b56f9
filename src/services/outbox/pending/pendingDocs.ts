import type { Doc } from '@/services/api/generated';
import { buildFirstVersion } from '@/utils/docs/docMessages';
import { applyDocUpdate } from '@/utils/docs/docUpdates';

import { hasCommandType, type OutboxEntry } from '../commands';
import { isDisplayed } from './pendingEntries';

/** A doc as the user sees it. A `draft` exists only in its editor, until it has content. */
export interface DisplayedDoc extends Doc {
  saveState: 'draft' | 'queued' | 'failed' | 'saved';
}

function createDoc(entries: OutboxEntry[], userId: string): Doc | undefined {
  const entry = entries.find((candidate) => hasCommandType(candidate, 'sendDoc'));
  if (!entry) {
    return undefined;
  }
  const { doc, conversationId, messageId } = entry.command;
  return buildFirstVersion(doc, {
    id: messageId,
    conversationId,
    senderId: userId,
    createdAt: entry.createdAt,
  });
}

function applyEntry(doc: Doc, { command }: OutboxEntry, userId: string): Doc {
  if (command.type !== 'updateDoc') {
    return doc;
  }
  const { update } = command;
  return {
    ...applyDocUpdate(doc, update),
    updatedBy: update.content ? userId : doc.updatedBy,
    // A queued save hides later versions, so the next save must not claim to have seen them.
    editedAt: update.baseEditedAt ?? doc.editedAt,
  };
}

function getSaveState(entries: OutboxEntry[]): DisplayedDoc['saveState'] {
  if (entries.length === 0) {
    return 'saved';
  }
  return entries.some((entry) => entry.failure) ? 'failed' : 'queued';
}

/** Returns the doc as it will be once its `entries` are sent. */
export function getDisplayedDoc(
  confirmed: Doc | undefined,
  entries: OutboxEntry[],
  userId: string,
): DisplayedDoc | undefined {
  const doc = confirmed ?? createDoc(entries, userId);
  return (
    doc && {
      ...entries
        .filter(isDisplayed)
        .reduce((current, entry) => applyEntry(current, entry, userId), doc),
      saveState: getSaveState(entries),
    }
  );
}
