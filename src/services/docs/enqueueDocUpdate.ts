import type { DocUpdate } from '@/services/api/generated';
import { isRefusal } from '@/services/api/requestFailure';
import { getCommandDocId } from '@/services/outbox/commandRules';
import type { Command, OutboxEntry } from '@/services/outbox/commands';
import type { DisplayedDoc } from '@/services/outbox/pending/pendingDocs';
import { selectConversationDraft, updateConversationDraft } from '@/services/session/drafts';
import type { UserServices } from '@/services/session/userServices';
import { applyDocUpdate, maxCellsPerRequest } from '@/utils/docs/docUpdates';

function fitsInRequest({ content }: DocUpdate): boolean {
  return Object.keys(content?.cells ?? {}).length <= maxCellsPerRequest;
}

/** Returns the entry's command with `update` in it, unless the server may already have the entry. */
function mergeIntoEntry(entry: OutboxEntry, update: DocUpdate): Command | undefined {
  const { command, attemptCount, failure } = entry;
  if (command.type === 'sendDoc' && (attemptCount === 0 || isRefusal(failure))) {
    const doc = applyDocUpdate(command.doc, update);
    return fitsInRequest(doc) ? { ...command, doc } : undefined;
  }
  if (command.type === 'updateDoc' && attemptCount === 0) {
    const baseEditedAt = command.update.baseEditedAt ?? update.baseEditedAt;
    const mergedUpdate = { ...applyDocUpdate(command.update, update), baseEditedAt };
    return fitsInRequest(mergedUpdate) ? { ...command, update: mergedUpdate } : undefined;
  }
  return undefined;
}

/**
 * Queues a change of `doc`. A draft's first change posts the doc, as the composer's reply if there
 * is one. Changes that are made offline become one command.
 */
export function enqueueDocUpdate(
  { outbox, drafts }: Pick<UserServices, 'outbox' | 'drafts'>,
  { id, conversationId, messageId, kind, title, content, saveState }: DisplayedDoc,
  update: DocUpdate,
): void {
  const { entries } = outbox.store.getState();
  const lastEntry = entries.filter(({ command }) => getCommandDocId(command) === id).at(-1);
  const mergedCommand = lastEntry && mergeIntoEntry(lastEntry, update);
  if (mergedCommand) {
    outbox.retryEntry(lastEntry.clientId, mergedCommand);
  } else if (lastEntry || saveState !== 'draft') {
    outbox.enqueueCommand({ type: 'updateDoc', conversationId, doc: { id, kind, title }, update });
  } else {
    const doc = applyDocUpdate({ id, kind, title, content }, update);
    const { replyTo } = selectConversationDraft(drafts.getState(), conversationId);
    outbox.enqueueCommand({ type: 'sendDoc', conversationId, messageId, doc, replyTo });
    updateConversationDraft(drafts, conversationId, { replyTo: undefined });
  }
}
