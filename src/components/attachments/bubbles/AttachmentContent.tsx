import type { ReactElement } from 'react';

import { useCardWidth } from '@/components/messages/MessageRow/useCardWidth';
import { useMessageInteractions } from '@/hooks/messages/useMessageInteractions';
import { useUserServices } from '@/hooks/session/useUserServices';
import { hasPhotoType } from '@/utils/attachments/attachmentRules';

import type { AttachmentContentProps } from './AttachmentContentProps';
import { FileContent } from './FileContent';
import { MediaContent } from './MediaContent';
import { VoiceContent } from './VoiceContent';

export function AttachmentContent(
  props: Omit<AttachmentContentProps, 'width' | 'onCancelUpload'>,
): ReactElement {
  const { kind, attachment, pending, isForwarded } = props.message;
  const { outbox } = useUserServices();
  const { openSheet } = useMessageInteractions();
  const width = useCardWidth();
  const isUploading = pending && !pending.failure && !isForwarded;

  /** A recording may exist nowhere else, so canceling it asks first. */
  function cancelUpload(clientId: string): void {
    return kind === 'file' ? outbox.discardEntry(clientId) : openSheet('delete', props.message.id);
  }

  const contentProps = {
    ...props,
    width,
    onCancelUpload: isUploading ? () => cancelUpload(pending.clientId) : undefined,
  };
  if (kind === 'voice') {
    return <VoiceContent {...contentProps} />;
  }
  return kind === 'video' || hasPhotoType(attachment) ? (
    <MediaContent {...contentProps} />
  ) : (
    <FileContent {...contentProps} />
  );
}
