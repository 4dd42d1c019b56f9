import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

import { MessageQuoteView } from '../MessageQuoteView';
import { MemberListSheet } from './MemberListSheet';
import type { MessageSheetProps } from './MessageSheetProps';

export function ReactionListSheet({ message, isOpen, onClose }: MessageSheetProps): ReactElement {
  const { reactions } = message;
  return (
    <MemberListSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Reactions"
      header={<MessageQuoteView message={message} />}
      userIds={[...new Set(reactions.flatMap((reaction) => reaction.userIds))]}
      renderDetail={(userId) => (
        <Text variant="headline" align="right">
          {reactions
            .filter((reaction) => reaction.userIds.includes(userId))
            .map((reaction) => reaction.emoji)
            .join(' ')}
        </Text>
      )}
    />
  );
}
