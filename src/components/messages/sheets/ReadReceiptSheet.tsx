import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { formatDateTime } from '@/utils/time/formatDate';

import { MessageQuoteView } from '../MessageQuoteView';
import { MemberListSheet } from './MemberListSheet';
import type { MessageSheetProps } from './MessageSheetProps';

export function ReadReceiptSheet(props: MessageSheetProps): ReactElement {
  const { message, conversation, ...visibilityProps } = props;
  const { senderId, createdAt, editedAt } = message;
  const timeContext = useTimeContext();
  const recipients = conversation.participants.filter(({ userId }) => userId !== senderId);
  const readerIds = recipients
    .filter(({ lastReadAt }) => lastReadAt >= createdAt)
    .map(({ userId }) => userId);
  const nonReaderIds = recipients
    .filter(({ lastReadAt }) => lastReadAt < createdAt)
    .map(({ userId }) => userId);

  const header = (
    <>
      <MessageQuoteView message={message} />
      <Text variant="footnote" color="textSecondary">
        {`Sent ${formatDateTime(createdAt, timeContext)}`}
        {editedAt && ` · Edited ${formatDateTime(editedAt, timeContext)}`}
      </Text>
      {recipients.length > 0 && (
        <SectionLabel>{`Read by ${readerIds.length} of ${recipients.length}`}</SectionLabel>
      )}
    </>
  );
  return (
    <MemberListSheet
      {...visibilityProps}
      title="Message info"
      header={header}
      userIds={[...readerIds, ...nonReaderIds]}
      renderDetail={(userId) =>
        readerIds.includes(userId) ? (
          <Tag label="Read" tone="info" />
        ) : (
          <Tag label="Not read yet" tone="neutral" />
        )
      }
    />
  );
}
