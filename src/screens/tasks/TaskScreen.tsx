import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/app/ErrorState';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { TaskDetail } from '@/components/tasks/detail/TaskDetail';
import { TaskDetailSkeleton } from '@/components/tasks/detail/TaskDetailSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useUserId } from '@/hooks/session/useUserServices';
import { useTask, useTaskRequest } from '@/hooks/tasks/useTask';
import type { ScreenProps } from '@/navigation/routes';
import { isInvolved } from '@/utils/tasks/taskRules';

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>): ReactElement {
  const { taskId, messageId } = route.params;
  const userId = useUserId();
  const task = useTask(taskId);
  const request = useTaskRequest(taskId);
  // A watcher who leaves loses access at once, before the server has confirmed it.
  const isDenied = task ? !isInvolved(task, userId) : request.isDenied;

  if (task && !isDenied) {
    return <TaskDetail task={task} targetMessageId={messageId} />;
  }

  function renderState(): ReactElement {
    if (isDenied) {
      return (
        <EmptyState
          icon={Lock}
          title="You don’t have access to this task"
          description="Only its creator, the responsible person and its watchers can open it."
        >
          <Button
            label="Back to tasks"
            variant="secondary"
            onPress={() => navigation.popTo('Tabs', { screen: 'Tasks' })}
          />
        </EmptyState>
      );
    }
    return request.error ? (
      <ErrorState error={request.error} onRetry={request.retry} />
    ) : (
      <TaskDetailSkeleton />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Task" onBack={navigation.goBack} />}>
      <ConnectionBanner />
      {renderState()}
    </Screen>
  );
}
