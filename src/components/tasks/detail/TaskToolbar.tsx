import ChevronDown from 'lucide-react-native/icons/chevron-down';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { maxFontScale } from '@/design/textStyles';
import { useUserId } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { useStackNavigation } from '@/navigation/routes';
import { statusLabels } from '@/utils/tasks/taskLabels';

import { TaskStatusTag } from '../TaskStatusTag';
import type { TaskSectionProps } from './TaskSectionProps';
import { useStyles } from './TaskToolbar.styles';

export interface TaskToolbarProps extends TaskSectionProps {
  isCollapsed: boolean;
  onExpand: () => void;
}

/** Names the creator, or the task and its status while the header is collapsed. */
export function TaskToolbar({
  task,
  isCollapsed,
  onExpand,
  onOpenSheet,
}: TaskToolbarProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { getDisplayName } = useMembers();
  const creatorName = task.creatorId === useUserId() ? 'you' : getDisplayName(task.creatorId);
  const watcherCount = task.watcherIds.length;

  const buttons = (
    <>
      {!isCollapsed && (
        <Pressable
          aria-label={`Watchers, ${watcherCount}`}
          feedback="highlight"
          onPress={() => onOpenSheet('watchers')}
          style={styles.watchers}
        >
          <Icon icon={Eye} color="textSecondary" />
          {watcherCount > 0 && (
            <Text
              variant="callout"
              color="textSecondary"
              maxFontSizeMultiplier={maxFontScale.compact}
            >
              {watcherCount}
            </Text>
          )}
        </Pressable>
      )}
      <IconButton
        icon={EllipsisVertical}
        label="Task options"
        onPress={() => onOpenSheet('menu')}
      />
    </>
  );

  return (
    <ScreenHeader onBack={navigation.goBack} hasDivider={false} trailing={buttons}>
      {isCollapsed ? (
        <Pressable
          aria-label={`${task.title}, ${statusLabels[task.status]}, show details`}
          onPress={() => onExpand()}
          style={styles.summary}
        >
          <Text
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale.compact}
            style={styles.title}
          >
            {task.title}
          </Text>
          <TaskStatusTag status={task.status} />
          <Icon icon={ChevronDown} size="sm" color="textSecondary" />
        </Pressable>
      ) : (
        <Text
          variant="callout"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.compact}
        >
          {`Task from ${creatorName}`}
        </Text>
      )}
    </ScreenHeader>
  );
}
