import Lock from 'lucide-react-native/icons/lock';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { TaskRating } from '@/components/ratings/TaskRating';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useUserId } from '@/hooks/session/useUserServices';
import { usePerformTaskAction } from '@/hooks/tasks/usePerformTaskAction';
import { useTask, useTaskRequest } from '@/hooks/tasks/useTask';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { useStackNavigation } from '@/navigation/routes';
import type { Task } from '@/services/api/generated';
import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';
import { formatAssignment } from '@/utils/tasks/taskLabels';
import { canPerformAction, canRate, isInvolved } from '@/utils/tasks/taskRules';
import { getFirstName } from '@/utils/text/names';

import { DeadlineLabel } from './DeadlineLabel';
import { IconLabel } from './IconLabel';
import { useStyles } from './TaskCard.styles';
import { TaskPartyLine } from './TaskPartyLine';
import { TaskProgress } from './TaskProgress';
import { TaskStatusTag } from './TaskStatusTag';

interface TaskCardProps {
  /** A system message with a `task_card` event. */
  message: DisplayedMessage;
  onLongPress?: () => void;
}

/** The content of a task's live card. The conversation draws the bubble around it. */
export function TaskCard({ message, onLongPress }: TaskCardProps): ReactElement {
  const userId = useUserId();
  const { taskId = '', userIds: [assigneeId = ''] = [] } = message.systemEvent ?? {};
  const task = useTask(taskId);
  // Catch-up covers the message but not its task, which can change or drop out of the cache.
  const canChange =
    task?.status === 'completed' ? canRate(task, userId) : task?.status !== 'canceled';
  const mayHaveAccess = task !== undefined || [message.senderId, assigneeId].includes(userId);
  useTaskRequest(taskId, canChange && mayHaveAccess);

  return task && isInvolved(task, userId) ? (
    <LiveCard task={task} onLongPress={onLongPress} />
  ) : (
    <RestrictedCard creatorId={message.senderId} assigneeId={assigneeId} />
  );
}

function CardHeading({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Icon icon={SquareCheckBig} size="sm" color="primaryText" />
      <Text variant="footnote" weight="semibold" color="primaryText" style={styles.headingLabel}>
        Task
      </Text>
      {children}
    </View>
  );
}

function LiveCard({ task, onLongPress }: { task: Task; onLongPress?: () => void }): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const userId = useUserId();
  const { getDisplayName } = useMembers();
  const performTaskAction = usePerformTaskAction();
  const assigneeName =
    task.assigneeId === userId ? 'You' : getFirstName(getDisplayName(task.assigneeId));

  return (
    <View style={styles.card}>
      <Pressable
        accessibilityHint="Opens the task"
        onPress={() => navigation.navigate('Task', { taskId: task.id })}
        onLongPress={onLongPress}
        style={styles.summary}
      >
        <CardHeading>
          <TaskStatusTag status={task.status} />
        </CardHeading>
        <Text weight="semibold">{task.title}</Text>
        <TaskPartyLine userId={task.assigneeId} label={assigneeName}>
          <DeadlineLabel task={task} />
        </TaskPartyLine>
        {task.status !== 'completed' && (
          <TaskProgress taskId={task.id} percent={task.progress} status={task.status} />
        )}
      </Pressable>
      {canPerformAction(task, 'accept', userId) && (
        <Button
          label="Accept"
          aria-label={`Accept ${task.title}`}
          variant="tonal"
          onPress={() => performTaskAction(task, { type: 'accept' })}
        />
      )}
      <TaskRating task={task} variant="card" />
    </View>
  );
}

function RestrictedCard(assignment: Pick<Task, 'creatorId' | 'assigneeId'>): ReactElement {
  const styles = useStyles();
  const userId = useUserId();
  const { getDisplayName } = useMembers();
  return (
    <View style={styles.card}>
      <CardHeading />
      <Text>{formatAssignment(assignment, userId, getDisplayName)}</Text>
      <IconLabel icon={Lock} text="Only people involved can open it" />
    </View>
  );
}
