import type { Unsubscribe } from '@/services/device/DeviceServices';
import type { OutboxEntry } from '@/services/outbox/commands';
import type { Outbox } from '@/services/outbox/Outbox';

import type { AttachmentFiles } from './AttachmentFiles';
import { getCommandAttachments } from './sendAttachment';
import type { Transfers } from './Transfers';

function listAttachmentIds(entries: OutboxEntry[]): string[] {
  return entries.flatMap(({ command }) => getCommandAttachments(command)).map(({ id }) => id);
}

/** Deletes the files of each entry that leaves the outbox, and those that a crash left behind. */
export function startUnsentFileCleanup(
  outbox: Outbox,
  files: AttachmentFiles,
  transfers: Transfers,
): Unsubscribe {
  function deleteUnneededFiles(attachmentIds: string[]): void {
    const neededIds = listAttachmentIds(outbox.store.getState().entries);
    for (const attachmentId of attachmentIds.filter((id) => !neededIds.includes(id))) {
      files.deleteUnsent(attachmentId);
      transfers.clearProgress(attachmentId);
    }
  }

  deleteUnneededFiles(files.listUnsentIds());
  return outbox.store.subscribe((_, previousState) =>
    deleteUnneededFiles(listAttachmentIds(previousState.entries)),
  );
}
