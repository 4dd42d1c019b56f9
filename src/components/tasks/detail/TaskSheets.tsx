import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { RateSheet } from '@/components/ratings/RateSheet';
import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import { PromptSheet } from '@/components/ui/Sheet/PromptSheet';
import { useUserId } from '@/hooks/session/useUserServices';
import { usePerformTaskAction } from '@/hooks/tasks/usePerformTaskAction';
import { useWatcherCommands } from '@/hooks/tasks/useWatcherCommands';
import { useStackNavigation } from '@/navigation/routes';
import type { TaskAction } from '@/services/api/generated';
import { LIMITS } from '@/utils/text/limits';

import { ReassignSheet } from './ReassignSheet';
import { TaskMenuSheet } from './TaskMenuSheet';
import type { TaskSectionProps, TaskSheetName } from './TaskSectionProps';
import { WatcherSheet } from './WatcherSheet';

interface TaskSheetsProps extends TaskSectionProps {
  /** The sheet that is open. */
  sheetName: TaskSheetName | undefined;
  onClose: () => void;
}

export function TaskSheets({
  task,
  sheetName,
  onOpenSheet,
  onClose,
}: TaskSheetsProps): ReactElement {
  const navigation = useStackNavigation();
  const userId = useUserId();
  const performTaskAction = usePerformTaskAction();
  const { removeWatcher } = useWatcherCommands(task);

  function submitAction(action: TaskAction): void {
    onClose();
    performTaskAction(task, action);
  }

  function leaveTask(): void {
    navigation.goBack();
    removeWatcher(userId);
  }

  return (
    <>
      <TaskMenuSheet
        isOpen={sheetName === 'menu'}
        onClose={onClose}
        task={task}
        onOpenSheet={onOpenSheet}
      />
      <WatcherSheet
        isOpen={sheetName === 'watchers'}
        onClose={onClose}
        task={task}
        onOpenSheet={onOpenSheet}
      />
      <ReassignSheet
        isOpen={sheetName === 'reassign'}
        onClose={onClose}
        task={task}
        onSubmit={(assigneeId) => submitAction({ type: 'reassign', assigneeId })}
      />
      <RateSheet isOpen={sheetName === 'rate'} onClose={onClose} taskId={task.id} />
      <ConfirmationSheet
        isOpen={sheetName === 'complete'}
        onClose={onClose}
        icon={CircleCheck}
        title="Complete this task?"
        description={`At 100%, “${task.title}” is completed and can’t be reopened.`}
        confirmLabel="Complete task"
        cancelLabel="Not yet"
        onConfirm={() => submitAction({ type: 'complete' })}
      />
      <PromptSheet
        isOpen={sheetName === 'decline'}
        onClose={onClose}
        title="Decline this task?"
        description={`Your reason is posted in the chat of “${task.title}”.`}
        label="Reason"
        submitLabel="Decline"
        characterLimit={LIMITS.maxDeclineReasonLength}
        validate={(reason) => (reason ? undefined : 'Say why you can’t take this task.')}
        inputProps={{ multiline: true }}
        isDestructive
        onSubmit={(reason) => submitAction({ type: 'decline', reason })}
      />
      <ConfirmationSheet
        isOpen={sheetName === 'cancel'}
        onClose={onClose}
        icon={Ban}
        title="Cancel this task?"
        description={`“${task.title}” can’t be reopened afterwards. Its chat stays open.`}
        confirmLabel="Cancel task"
        cancelLabel="Keep task"
        isDestructive
        onConfirm={() => submitAction({ type: 'cancel' })}
      />
      <ConfirmationSheet
        isOpen={sheetName === 'leave'}
        onClose={onClose}
        icon={EyeOff}
        title="Stop watching?"
        description={`You lose access to “${task.title}” and its chat until someone adds you again.`}
        confirmLabel="Stop watching"
        cancelLabel="Keep watching"
        isDestructive
        onConfirm={leaveTask}
      />
    </>
  );
}
