import type { Attachment } from '@/services/api/generated';
import type { CacheContext } from '@/services/cache/CacheContext';
import { queryKeys } from '@/services/cache/queryKeys';
import type { Command } from '@/services/outbox/commands';
import { sendCommand } from '@/services/outbox/sendCommand';

import type { AttachmentFiles } from './AttachmentFiles';
import type { Transfers, UploadOptions } from './Transfers';

/** Returns the attachments whose files a command needs on this device. */
export function getCommandAttachments(command: Command): Attachment[] {
  if (command.type !== 'sendAttachment') {
    return [];
  }
  return command.poster ? [command.poster, command.attachment] : [command.attachment];
}

/** Uploads a command's files and then posts its message. Every step can be repeated. */
export async function sendAttachment(
  { files, transfers, ...cache }: CacheContext & { files: AttachmentFiles; transfers: Transfers },
  command: Command<'sendAttachment'>,
  options: UploadOptions,
): Promise<void> {
  const { conversationId, messageId, kind, attachment, poster } = command;
  if (poster) {
    await transfers.uploadFile(poster, { kind: 'poster', conversationId }, options);
  }
  await transfers.uploadFile(attachment, { kind, conversationId }, options);
  await sendCommand(cache, options.clientId, command);

  const message = { id: messageId, conversationId };
  for (const sent of getCommandAttachments(command)) {
    // The message is sent either way. A file that cannot be moved is downloaded when it is needed.
    await Promise.allSettled([files.moveToCache({ ...sent, message })]);
    void cache.queryClient.invalidateQueries({ queryKey: queryKeys.imageUri(sent.id) });
  }
}
