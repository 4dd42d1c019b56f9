import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AssigneeLocalTime } from '@/components/taskComposer/AssigneeLocalTime';
import { Button } from '@/components/ui/Button';
import { buttonHeights } from '@/components/ui/Button.styles';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { MemberPickerSheet } from '@/components/workspaces/MemberPickerSheet';
import { useScaledWindowSize } from '@/design/useScaledWindowSize';
import { useShortName } from '@/hooks/composer/useShortName';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import type { DraftContext, ResolvedTask, TaskDraft } from '@/utils/taskDraft/TaskDraft';
import { dismissDeadline, pickAssignee, pickDeadline } from '@/utils/taskDraft/taskDraftEdits';
import { createFormFromTask } from '@/utils/taskDraft/taskForm';
import { formatCount } from '@/utils/text/formatCount';
import { formatDeadline } from '@/utils/time/formatDeadline';

import { DeadlineMenuSheet } from './DeadlineMenuSheet';
import { enteringAnimation } from './enteringAnimation';
import { useStyles } from './TaskModeBar.styles';

/** In a narrower window, the icon would push the deadline chip onto a second row. */
const minWidthForDeadlineIcon = 390;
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

interface AssigneeChipProps {
  assigneeId: string | null;
  onSelect: (userId: string) => void;
}

function AssigneeChip({ assigneeId, onSelect }: AssigneeChipProps): ReactElement {
  const getShortName = useShortName();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      {assigneeId ? (
        <Chip
          leading={<MemberAvatar userId={assigneeId} size={24} />}
          label={getShortName(assigneeId)}
          aria-label={`Responsible: ${getShortName(assigneeId)}`}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <Chip icon={UserPlus} label="Responsible" onPress={() => setIsPickerOpen(true)} />
      )}
      <MemberPickerSheet
        title="Responsible"
        selectedId={assigneeId ?? undefined}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={onSelect}
      />
    </>
  );
}

interface DeadlineChipProps {
  deadlineUtc: string | null;
  onSelect: (deadlineUtc: string) => void;
  onDismiss: () => void;
}

function DeadlineChip({ deadlineUtc, onSelect, onDismiss }: DeadlineChipProps): ReactElement {
  const timeContext = useTimeContext();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = deadlineUtc && formatDeadline(deadlineUtc, timeContext);
  const hasIcon = useScaledWindowSize().width >= minWidthForDeadlineIcon;
  useAnnouncement(label && `Deadline: ${label}`);
  return (
    <>
      {label ? (
        <Chip
          variant="tonal"
          icon={hasIcon ? Clock : undefined}
          label={label}
          aria-label={`Deadline: ${label}`}
          dismissLabel="Remove deadline"
          onPress={() => setIsMenuOpen(true)}
          onDismiss={onDismiss}
        />
      ) : (
        <Chip icon={Clock} label="Deadline" onPress={() => setIsMenuOpen(true)} />
      )}
      <DeadlineMenuSheet
        deadlineUtc={deadlineUtc}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onSelect={onSelect}
      />
    </>
  );
}
