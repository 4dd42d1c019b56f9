import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { maxBubbleWidthPercent } from '@/components/messages/MessageRow/Bubble.styles';
import { spacing } from '@/design/spacing';
import { useUserServices } from '@/hooks/session/useUserServices';
import { isPhoto } from '@/utils/attachments/attachmentRules';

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
  const rowWidth = useWindowDimensions().width - 2 * spacing.sm;
  const isUploading = pending && !pending.failure && !isForwarded;
  const contentProps = {
    ...props,
    width: Math.min(
      maxContentWidth,
      Math.floor((rowWidth * maxBubbleWidthPercent) / 100) - 2 * spacing.md,
    ),
    onCancelUpload: isUploading ? () => outbox.discardEntry(pending.clientId) : undefined,
  };
  if (kind === 'voice') {
    return <VoiceContent {...contentProps} />;
  }
  return kind === 'video' || isPhoto(attachment) ? (
    <MediaContent {...contentProps} />
  ) : (
    <FileContent {...contentProps} />
  );
}
