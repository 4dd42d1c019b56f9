import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { TaskRating } from '@/components/ratings/TaskRating';
import { minWidthForRowHint } from '@/components/ratings/TaskRating.styles';
import { DeadlineLabel } from '@/components/tasks/DeadlineLabel';
import { ReassignSheet } from '@/components/tasks/detail/ReassignSheet';
import { TaskStatusTag } from '@/components/tasks/TaskStatusTag';
import { Button } from '@/components/ui/Button';
import { useUserId } from '@/hooks/session/useUserServices';
import { usePerformTaskAction } from '@/hooks/tasks/usePerformTaskAction';
import type { Task } from '@/services/api/generated';
import type { FeedEvent } from '@/utils/feed/feedLabels';
import { canPerformAction, canRate } from '@/utils/tasks/taskRules';

import { minWidthForIndentedStars, useStyles } from './FeedCardFooter.styles';

interface FeedCardFooterProps {
  feedEvent: FeedEvent;
  task: Task;
}

/** Offers the action that follows `feedEvent`, for as long as `task` allows it. */
export function FeedCardFooter({ feedEvent, task }: FeedCardFooterProps): ReactElement | null {
  const styles = useStyles();
  const userId = useUserId();
  const performTaskAction = usePerformTaskAction();
  const { width } = useWindowDimensions();
  const isRatingFullWidth = width >= minWidthForRowHint && width < minWidthForIndentedStars;

  if (feedEvent === 'task_assigned' || feedEvent === 'watcher_added') {
    return (
      <View style={[styles.footer, styles.row]}>
        <DeadlineLabel task={task} />
        <View style={styles.action}>
          {canPerformAction(task, 'accept', userId) ? (
            <ActionButton
              label="Accept"
              task={task}
              onPress={() => performTaskAction(task, { type: 'accept' })}
            />
          ) : (
            <TaskStatusTag status={task.status} />
          )}
        </View>
      </View>
    );
  }
  if (feedEvent === 'declined' && task.status === 'declined' && task.creatorId === userId) {
    return (
      <View style={[styles.footer, styles.action]}>
        <ReassignButton
          key={task.id}
          task={task}
          onSubmit={(assigneeId) => performTaskAction(task, { type: 'reassign', assigneeId })}
        />
      </View>
    );
  }
  if (feedEvent === 'completed' && (canRate(task, userId) || task.rating)) {
    return (
      <View style={[styles.footer, isRatingFullWidth && styles.unindented]}>
        <TaskRating task={task} variant="row" />
      </View>
    );
  }
  return null;
}

interface ActionButtonProps {
  label: string;
  task: Task;
  onPress: () => void;
}

function ActionButton({ label, task, onPress }: ActionButtonProps): ReactElement {
  return (
    <Button
      label={label}
      aria-label={`${label} ${task.title}`}
      variant="tonal"
      size="small"
      onPress={onPress}
    />
  );
}

interface ReassignButtonProps {
  task: Task;
  onSubmit: (assigneeId: string) => void;
}

function ReassignButton({ task, onSubmit }: ReassignButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ActionButton label="Reassign" task={task} onPress={() => setIsSheetOpen(true)} />
      <ReassignSheet
        task={task}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSubmit={onSubmit}
      />
    </>
  );
}
