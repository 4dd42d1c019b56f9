import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AttachmentContent } from '@/components/attachments/bubbles/AttachmentContent';
import { DocCard } from '@/components/docs/DocCard';
import { TaskCard } from '@/components/tasks/TaskCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useMessagePreview } from '@/hooks/messages/useMessagePreview';
import type { Message } from '@/services/api/generated';
import { hasAttachment } from '@/utils/attachments/attachmentRules';
import { hasDoc } from '@/utils/docs/docMessages';

import { useStyles } from './BubbleContent.styles';
import type { BubbleContentProps } from './BubbleContentProps';
import { TextContent } from './TextContent';
import { Timestamp } from './Timestamp';

/** What a bubble holds below its sender and quote. Each kind positions its own `Timestamp`. */
export function BubbleContent(props: BubbleContentProps): ReactElement {
  const { message, onLongPress } = props;
  const styles = useStyles();
  if (message.deletedAt) {
    return <SummaryContent message={message} />;
  }
  if (hasAttachment(message)) {
    return <AttachmentContent {...props} message={message} />;
  }
  if (hasDoc(message)) {
    return <DocCard {...props} message={message} />;
  }
  switch (message.kind) {
    case 'text':
      return <TextContent {...props} />;
    case 'system':
      return (
        <>
          <TaskCard message={message} onLongPress={onLongPress} />
          <Timestamp {...props} style={styles.cardStamp} />
        </>
      );
    default:
      return <SummaryContent message={message} />;
  }
}

function SummaryContent({ message }: { message: Message }): ReactElement {
  const styles = useStyles();
  const { text, icon } = useMessagePreview()(message);
  return (
    <View style={styles.summaryLine}>
      <View style={styles.summary}>
        {icon && <Icon icon={icon} size="sm" color="textSecondary" />}
        <Text color="textSecondary" style={styles.summaryText}>
          {text}
        </Text>
      </View>
      <Timestamp message={message} />
    </View>
  );
}
