import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { maxBubbleWidthPercent } from '@/components/messages/MessageRow/Bubble.styles';
import { spacing } from '@/design/spacing';
import { useMessageInteractions } from '@/hooks/messages/useMessageInteractions';
import { useUserServices } from '@/hooks/session/useUserServices';
import { hasPhotoType } from '@/utils/attachments/attachmentRules';

import type { AttachmentContentProps } from './AttachmentContentProps';
import { FileContent } from './FileContent';
import { MediaContent } from './MediaContent';
import { VoiceContent } from './VoiceContent';

const maxContentWidth = 234;

export function AttachmentContent(
  props: Omit<AttachmentContentProps, 'width' | 'onCancelUpload'>,
): ReactElement {
  const { kind, attachment, pending, isForwarded } = props.message;
  const { outbox } = useUserServices();
  const { openSheet } = useMessageInteractions();
  const rowWidth = useWindowDimensions().width - 2 * spacing.sm;
  const isUploading = pending && !pending.failure && !isForwarded;

  /** A recording may exist nowhere else, so canceling it asks first. */
  function cancelUpload(clientId: string): void {
    return kind === 'file' ? outbox.discardEntry(clientId) : openSheet('delete', props.message.id);
  }

  const contentProps = {
    ...props,
    width: Math.min(
      maxContentWidth,
      Math.floor((rowWidth * maxBubbleWidthPercent) / 100) - 2 * spacing.md,
    ),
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
