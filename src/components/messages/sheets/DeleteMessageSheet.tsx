import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import { useMessageCommands } from '@/hooks/messages/useMessageCommands';
import { useMessagePreview } from '@/hooks/messages/useMessagePreview';
import { isTaskCard } from '@/utils/messages/messageRules';
import { splitAtCodePoint } from '@/utils/text/codePoints';

import type { MessageSheetProps } from './MessageSheetProps';

const maxExcerptLength = 60;

export function DeleteMessageSheet({ message, isOpen, onClose }: MessageSheetProps): ReactElement {
  const { deleteMessage } = useMessageCommands(message);
  const [excerpt, remainder] = splitAtCodePoint(
    useMessagePreview()(message).text,
    maxExcerptLength,
  );
  const subject = isTaskCard(message) ? 'The task' : `“${excerpt.trimEnd()}${remainder && '…'}”`;
  const effectText = message.pending ? 'won’t be sent' : 'will be deleted for everyone';
  const noun = isTaskCard(message) ? 'task' : 'message';
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      isDestructive
      icon={Trash}
      title={`Delete this ${noun}?`}
      description={`${subject} ${effectText}.`}
      confirmLabel={`Delete ${noun}`}
      onConfirm={() => {
        onClose();
        deleteMessage();
      }}
    />
  );
}
