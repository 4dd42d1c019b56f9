import Eye from 'lucide-react-native/icons/eye';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AssigneeLocalTime } from '@/components/taskComposer/AssigneeLocalTime';
import { Button } from '@/components/ui/Button';
import { buttonHeights } from '@/components/ui/Button.styles';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useScaledWindowSize } from '@/design/useScaledWindowSize';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';
import type { DraftContext, ResolvedTask, TaskDraft } from '@/utils/taskDraft/TaskDraft';
import { dismissDeadline, pickAssignee, pickDeadline } from '@/utils/taskDraft/taskDraftEdits';
import { createFormFromTask } from '@/utils/taskDraft/taskForm';
import { formatCount } from '@/utils/text/formatCount';

import { AssigneeChip } from './AssigneeChip';
import { DeadlineChip } from './DeadlineChip';
import { enteringAnimation } from './enteringAnimation';
import { useStyles } from './TaskModeBar.styles';

/** In a narrower window, the label would leave too little room for the assignee's local time. */
const minWidthForOptionsLabel = 360;

interface TaskModeBarProps {
  conversationId: string;
  draft: TaskDraft;
  /** The task that `draft` describes. */
  task: ResolvedTask;
  context: DraftContext;
  onChange: (draft: TaskDraft) => void;
}

/** Shows above the input what task mode has parsed, with a picker behind each chip. */
export function TaskModeBar({
  conversationId,
  draft,
  task,
  context,
  onChange,
}: TaskModeBarProps): ReactElement {
  const styles = useStyles();
  const { expandTaskMode } = useTaskComposer();
  const isNarrow = useScaledWindowSize().width < minWidthForOptionsLabel;
  const watcherCount = task.watcherIds.length;

  function openMoreOptions(): void {
    expandTaskMode(conversationId, createFormFromTask(task, context));
  }

  return (
    <Animated.View entering={enteringAnimation}>
      <View style={styles.chips}>
        <AssigneeChip
          assigneeId={task.assigneeId}
          onSelect={(userId) => onChange(pickAssignee(draft, userId, context))}
        />
        <DeadlineChip
          deadlineUtc={task.deadlineUtc}
          onSelect={(deadlineUtc) => onChange(pickDeadline(draft, deadlineUtc, context))}
          onDismiss={() => onChange(dismissDeadline(draft, context))}
        />
        {watcherCount > 0 && (
          <Chip
            icon={Eye}
            label={String(watcherCount)}
            aria-label={formatCount(watcherCount, 'watcher')}
            onPress={openMoreOptions}
          />
        )}
      </View>
      <View style={styles.footer}>
        <View style={styles.note}>
          {task.deadlineUtc && task.assigneeId ? (
            <AssigneeLocalTime assigneeId={task.assigneeId} deadlineUtc={task.deadlineUtc} />
          ) : (
            <Text variant="footnote" color="textSecondary">
              {task.assigneeId ? 'Try “Friday 5pm”' : 'Type @ to assign'}
            </Text>
          )}
        </View>
        {isNarrow ? (
          <IconButton
            icon={SlidersHorizontal}
            label="More options"
            color="primaryText"
            size={buttonHeights.small}
            iconSize="md"
            onPress={openMoreOptions}
          />
        ) : (
          <Button label="More options" variant="text" size="small" onPress={openMoreOptions} />
        )}
      </View>
    </Animated.View>
  );
}
