import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScoreLabel } from '@/components/ratings/ScoreLabel';
import { TaskProgress } from '@/components/tasks/TaskProgress';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { FeedItem, Task } from '@/services/api/generated';
import { parseBodySegments } from '@/utils/mentions/parseBodySegments';
import { formatDeadline } from '@/utils/time/formatDeadline';

import { useStyles } from './FeedCardChange.styles';

interface FeedCardChangeProps {
  feedItem: FeedItem;
  task: Task | undefined;
}

/** Shows what changed, as it was when `feedItem` was created. */
export function FeedCardChange({ feedItem, task }: FeedCardChangeProps): ReactElement | null {
  const { id, reason, progress = 0, stars = 0, messageBody = '' } = feedItem;
  const styles = useStyles();
  switch (feedItem.type) {
    case 'task_assigned':
    case 'watcher_added':
      return null;
    case 'status_changed':
      return <Quotation text={reason} />;
    case 'progress_changed':
      return (
        <View style={styles.change}>
          <TaskProgress taskId={id} percent={progress} />
        </View>
      );
    case 'deadline_changed':
      return <DeadlineChange feedItem={feedItem} />;
    case 'rated':
      return (
        <View style={styles.change}>
          <ScoreLabel stars={stars} />
          <Quotation text={task?.rating?.comment} />
        </View>
      );
    case 'mentioned':
      return <MentionExcerpt body={messageBody} />;
  }
}

function Quotation({ text }: { text: string | undefined }): ReactElement | null {
  if (!text) {
    return null;
  }
  return (
    <Text variant="callout" color="textSecondary" numberOfLines={3}>
      {`“${text}”`}
    </Text>
  );
}

function DeadlineChange({ feedItem }: { feedItem: FeedItem }): ReactElement {
  const { previousDeadlineUtc, deadlineUtc } = feedItem;
  const styles = useStyles();
  const timeContext = useTimeContext();
  return (
    <View style={[styles.change, styles.deadlines]}>
      {previousDeadlineUtc !== undefined && (
        <Text variant="footnote" color="textSecondary" style={styles.previousDeadline}>
          {formatDeadline(previousDeadlineUtc, timeContext)}
        </Text>
      )}
      <Icon icon={previousDeadlineUtc ? ArrowRight : Clock} size="xs" color="textSecondary" />
      <Text variant="footnote" weight="semibold">
        {deadlineUtc ? formatDeadline(deadlineUtc, timeContext) : 'No deadline'}
      </Text>
    </View>
  );
}

function MentionExcerpt({ body }: { body: string }): ReactElement {
  const { getDisplayName } = useMembers();
  return (
    <Text variant="callout" color="textSecondary" numberOfLines={3}>
      {parseBodySegments(body, getDisplayName).map((segment, index) =>
        segment.kind === 'mention' ? (
          <Text key={index} weight="semibold" color="primaryText">
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
