import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

import { TaskRating } from '@/components/ratings/TaskRating';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { Pressable } from '@/components/ui/Pressable';
import { useHasLargeText } from '@/design/useScaledWindowSize';
import { useConversationSummary } from '@/hooks/chats/useConversation';
import { useUserId } from '@/hooks/session/useUserServices';
import { useTaskEntries } from '@/hooks/tasks/useTask';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { useStackNavigation } from '@/navigation/routes';
import type { Task } from '@/services/api/generated';
import type { OutboxEntry } from '@/services/outbox/commands';
import { formatTaskDeadline, getOtherParty, statusLabels } from '@/utils/tasks/taskLabels';
import { buildExcerpt } from '@/utils/text/buildExcerpt';
import { findMatchRanges, matchesSearchQuery } from '@/utils/text/search';

import { DeadlineLabel } from './DeadlineLabel';
import { IconLabel } from './IconLabel';
import { TaskPartyLine } from './TaskPartyLine';
import { TaskProgress } from './TaskProgress';
import { useStyles } from './TaskRow.styles';
import { TaskStatusTag } from './TaskStatusTag';

interface TaskRowProps {
  task: Task;
  /** The search text to highlight. A match outside the title adds an excerpt of the description. */
  query?: string;
}

function getSendLabel(entries: OutboxEntry[]): ComponentProps<typeof IconLabel> | undefined {
  if (entries.some((entry) => entry.failure)) {
    return { icon: CircleAlert, text: 'Not sent', isAlert: true };
  }
  // A label for a queued rating would move the stars while they can still be changed.
  const isSending = entries.some(({ command }) => command.type !== 'rateTask');
  return isSending ? { icon: CloudUpload, text: 'Waiting to send' } : undefined;
}

export const TaskRow = memo(function TaskRow({ task, query = '' }: TaskRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const navigation = useStackNavigation();
  const timeContext = useTimeContext();
  const otherParty = getOtherParty(task, useUserId(), useMembers().getDisplayName);
  const sendLabel = getSendLabel(useTaskEntries(task.id));
  const summary = useConversationSummary(task.conversationId);
  const unreadCount = summary?.unreadCount ?? 0;
  const isSilenced = summary?.isMuted && !summary.hasUnreadMention;
  const accessibleName = [
    task.title,
    statusLabels[task.status],
    otherParty.label,
    formatTaskDeadline(task, timeContext),
    `${task.progress}%`,
    unreadCount > 0 && `${unreadCount} unread`,
    sendLabel?.text,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={styles.card}>
      <Pressable
        aria-label={accessibleName}
        onPress={() => navigation.navigate('Task', { taskId: task.id })}
        style={styles.summary}
      >
        <View style={hasLargeText ? styles.titleStack : styles.titleLine}>
          <HighlightedText
            text={task.title}
            ranges={findMatchRanges(task.title, query)}
            weight="semibold"
            numberOfLines={3}
            style={!hasLargeText && styles.title}
          />
          <View style={styles.indicators}>
            <Badge count={unreadCount} tone={isSilenced ? 'neutral' : 'primary'} />
            <TaskStatusTag status={task.status} />
          </View>
        </View>
        {task.description !== undefined && !matchesSearchQuery(task.title, query) && (
          <HighlightedText
            {...buildExcerpt(task.description, query)}
            variant="footnote"
            color="textSecondary"
            numberOfLines={2}
          />
        )}
        <TaskPartyLine {...otherParty}>
          <DeadlineLabel task={task} />
        </TaskPartyLine>
        <TaskProgress taskId={task.id} percent={task.progress} status={task.status} />
        {sendLabel && <IconLabel {...sendLabel} />}
      </Pressable>
      <TaskRating task={task} variant="row" />
    </Card>
  );
});
