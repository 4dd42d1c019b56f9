import type { BubbleContentProps } from '@/components/messages/MessageRow/BubbleContentProps';
import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';
import type { AttachmentMessage } from '@/utils/attachments/attachmentRules';

export interface AttachmentContentProps extends BubbleContentProps {
  message: DisplayedMessage & AttachmentMessage;
  /** The width in dp that fits inside the bubble's padding. */
  width: number;
  /** Present while the message waits for its upload or is being uploaded. */
  onCancelUpload: (() => void) | undefined;
}
