import { useUserServices } from '@/hooks/session/useUserServices';
import type { TaskComposerRequest } from '@/hooks/tasks/useTaskComposer';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import {
  deleteConversationDraft,
  storeTaskForm,
  updateConversationDraft,
} from '@/services/session/drafts';
import type { TaskForm } from '@/utils/taskDraft/TaskDraft';
import { hasFormText } from '@/utils/taskDraft/taskForm';

interface TaskFormStorage {
  loadForm: () => TaskForm | undefined;
  saveForm: (form: TaskForm) => void;
  deleteForm: () => void;
}

/**
 * Each way of opening the composer has its own stored form, so none overwrites another. A form
 * that came from task mode is stored as that conversation's draft, so the two never disagree.
 */
export function useTaskFormStorage(request: TaskComposerRequest): TaskFormStorage {
  const { drafts } = useUserServices();
  const workspaceId = useWorkspaceId();

  if (request.kind === 'taskMode') {
    const conversationId = request.sourceConversationId;
    return {
      loadForm: () => undefined,
      saveForm: ({ title, description, ...choices }) => {
        const text = [title, description].filter(Boolean).join('\n');
        updateConversationDraft(drafts, conversationId, {
          ...choices,
          text,
          mentions: [],
          isTaskMode: true,
        });
      },
      deleteForm: () => deleteConversationDraft(drafts, conversationId),
    };
  }

  const key =
    request.kind === 'edit'
      ? request.task.id
      : [workspaceId, request.sourceConversationId, request.assigneeId, request.text].join(':');
  return {
    loadForm: () => drafts.getState().taskForms[key],
    saveForm: (form) => storeTaskForm(drafts, key, hasFormText(form) ? form : null),
    deleteForm: () => storeTaskForm(drafts, key, null),
  };
}
