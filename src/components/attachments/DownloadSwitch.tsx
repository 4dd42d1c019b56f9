import type { ReactNode } from 'react';

import { useTransferPercent } from '@/hooks/attachments/useTransferPercent';
import { useUserServices } from '@/hooks/session/useUserServices';
import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';
import type { AttachmentMessage } from '@/utils/attachments/attachmentRules';

import { CancelTransferButton } from './bubbles/CancelTransferButton';

interface DownloadSwitchProps {
  message: DisplayedMessage & AttachmentMessage;
  children: ReactNode;
}

/** Replaces `children` with the progress while the message's file is being downloaded. */
export function DownloadSwitch({ message, children }: DownloadSwitchProps): ReactNode {
  const { id } = message.attachment;
  const { transfers } = useUserServices();
  const isDownloading = useTransferPercent(id) !== undefined && !message.pending;
  return isDownloading ? (
    <CancelTransferButton
      attachmentId={id}
      label="Cancel download"
      onPress={() => transfers.cancelDownload(id)}
    />
  ) : (
    children
  );
}
