import type { Attachment, Message } from '@/services/api/generated';
import { formatFileSize } from '@/utils/text/formatFileSize';
import { LIMITS } from '@/utils/text/limits';
import { formatDuration } from '@/utils/time/formatDuration';

import { splitFileName } from './fileNames';

export type AttachmentMessage = Message & { attachment: Attachment };

export function hasAttachment(message: Message): message is AttachmentMessage {
  return message.attachment !== undefined;
}

/** The server lists the same types as media. Any other image, such as an SVG, is a file. */
export function hasPhotoType(attachment: Pick<Attachment, 'mime'> | undefined): boolean {
  return /^image\/(jpeg|png|gif|webp|heic|heif|avif)$/i.test(attachment?.mime ?? '');
}

/** "PDF · 1.2 MB" */
export function formatFileDetails({ fileName, sizeBytes }: Attachment): string {
  const typeLabel = splitFileName(fileName).extension.slice(1).toUpperCase() || 'File';
  return `${typeLabel} · ${formatFileSize(sizeBytes)}`;
}

/** Returns why a file cannot be sent, in the user's words. */
export function getLimitMessage(
  kind: Message['kind'],
  { fileName, sizeBytes = 0, durationSec = 0 }: Partial<Attachment>,
): string | undefined {
  if (sizeBytes > LIMITS.maxFileBytes) {
    return `Files can be up to 100 MB. “${fileName}” is too large (${formatFileSize(sizeBytes)}).`;
  }
  if (kind === 'video' && durationSec > LIMITS.maxVideoDurationSec) {
    return `Videos can be up to 2 minutes. This one is ${formatDuration(durationSec)}, so trim it or send it as a file.`;
  }
  return undefined;
}
