import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Sheet } from '@/components/ui/Sheet/Sheet';
import { useSaveTaskEdit } from '@/hooks/composer/useSaveTaskEdit';
import { useCreateTask } from '@/hooks/tasks/useCreateTask';
import { useTaskComposerStore, type TaskComposerRequest } from '@/hooks/tasks/useTaskComposer';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useStackNavigation } from '@/navigation/routes';
import type { ValidTask } from '@/utils/taskDraft/TaskDraft';
import { getRequestFields } from '@/utils/taskDraft/taskRequests';

import { TaskComposerForm } from './TaskComposerForm';

/** The sheet that `useTaskComposer` opens. A workspace renders it once, beside its navigator. */
export function TaskComposerSheet(): ReactElement | null {
  const store = useTaskComposerStore();
  const request = useStore(store, (state) => state.request);
  const navigation = useStackNavigation();
  const { timezone } = useTimeContext();
  const createTask = useCreateTask();
  const saveTaskEdit = useSaveTaskEdit();

  function closeSheet(): void {
    store.setState({ request: null });
  }

  function submitTask(submittedRequest: TaskComposerRequest, task: ValidTask): void {
    closeSheet();
    if (submittedRequest.kind === 'edit') {
      saveTaskEdit(submittedRequest.task, task);
      return;
    }
    const { sourceConversationId } = submittedRequest;
    const taskId = createTask({ ...getRequestFields(task, timezone), sourceConversationId });
    navigation.navigate('Task', { taskId });
  }

  return (
    request && (
      <Sheet
        isOpen
        {...(request.kind === 'edit' ? { title: 'Edit task' } : { label: 'New task' })}
        onClose={closeSheet}
      >
        <TaskComposerForm request={request} onSubmit={(task) => submitTask(request, task)} />
      </Sheet>
    )
  );
}
