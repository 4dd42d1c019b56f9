import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { Text } from '@/components/ui/Text';
import { MemberChecklistSheet } from '@/components/workspaces/MemberChecklistSheet';
import { MemberRow } from '@/components/workspaces/MemberRow';
import { useUserId } from '@/hooks/session/useUserServices';
import { useWatcherCommands } from '@/hooks/tasks/useWatcherCommands';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { failureMessages } from '@/services/api/errorMessages';
import { canManageWatchers, getInvolvedUserIds } from '@/utils/tasks/taskRules';
import { LIMITS } from '@/utils/text/limits';

import type { TaskSectionProps } from './TaskSectionProps';
import { useStyles } from './WatcherSheet.styles';

export function WatcherSheet({
  task,
  onOpenSheet,
  ...visibilityProps
}: TaskSectionProps & SheetVisibilityProps): ReactElement {
  const { watcherIds } = task;
  const styles = useStyles();
  const { getDisplayName } = useMembers();
  const { showSnackbar } = useSnackbar();
  const { addWatchers, removeWatcher } = useWatcherCommands(task);
  const [isAdding, setIsAdding] = useState(false);
  const canManage = canManageWatchers(task, useUserId());

  function removeWatcherWithUndo(userId: string): void {
    removeWatcher(userId);
    showSnackbar({
      message: `${getDisplayName(userId)} was removed`,
      actions: [{ label: 'Undo', onPress: () => addWatchers([userId]) }],
    });
  }

  return (
    <>
      <Sheet title="Watchers" isPadded={false} {...visibilityProps}>
        <Text variant="callout" color="textSecondary" style={styles.hint}>
          {watcherIds.length === 0 && 'Nobody is watching yet. '}
          Watchers can read and post in this task’s chat, but aren’t responsible for it.
        </Text>
        {watcherIds.map((userId) => (
          <MemberRow
            key={userId}
            userId={userId}
            action={
              canManage && (
                <IconButton
                  icon={X}
                  iconSize="md"
                  color="textSecondary"
                  label={`Remove ${getDisplayName(userId)}`}
                  onPress={() => removeWatcherWithUndo(userId)}
                  style={styles.removeButton}
                />
              )
            }
          />
        ))}
        {canManage ? (
          <Button
            label="Add watchers"
            icon={UserPlus}
            variant="tonal"
            size="large"
            onPress={() => setIsAdding(true)}
            style={styles.footerButton}
          />
        ) : (
          <Button
            label="Stop watching"
            variant="secondary"
            size="large"
            onPress={() => onOpenSheet('leave')}
            style={styles.footerButton}
          />
        )}
      </Sheet>
      <MemberChecklistSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        title="Add watchers"
        excludedIds={getInvolvedUserIds(task)}
        maxCount={LIMITS.maxWatcherCount - watcherIds.length}
        limitMessage={failureMessages.too_many_watchers}
        submitLabel="Add"
        onSubmit={addWatchers}
      />
    </>
  );
}
