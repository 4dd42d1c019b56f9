import { createContext, useMemo } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Task } from '@/services/api/generated';
import type { TaskForm } from '@/utils/taskDraft/TaskDraft';
import { useRequiredContext } from '@/utils/useRequiredContext';

interface TaskPrefill {
  /** Plain text. Its first line becomes the title, and the rest the description. */
  text?: string;
  assigneeId?: string;
  /** The conversation that gets a live card for the task. */
  sourceConversationId?: string;
}

/** What the Task composer is open for. */
export type TaskComposerRequest =
  | ({ kind: 'new' } & TaskPrefill)
  | { kind: 'taskMode'; form: TaskForm; sourceConversationId: string }
  | { kind: 'edit'; task: Task };

type TaskComposerStore = StoreApi<{ request: TaskComposerRequest | null }>;

interface TaskComposerActions {
  openTaskComposer: (prefill?: TaskPrefill) => void;
  /** Also repairs a task whose creation the server refused. */
  openTaskEditor: (task: Task) => void;
  /** Changes to `form` are written back to the conversation's draft. */
  expandTaskMode: (sourceConversationId: string, form: TaskForm) => void;
}

export const TaskComposerContext = createContext<TaskComposerStore | null>(null);

export function createTaskComposerStore(): TaskComposerStore {
  return createStore<{ request: TaskComposerRequest | null }>(() => ({ request: null }));
}

export function useTaskComposerStore(): TaskComposerStore {
  return useRequiredContext(TaskComposerContext, 'TaskComposerContext');
}

/** Opens the workspace's one Task composer sheet, from a screen or from another sheet. */
export function useTaskComposer(): TaskComposerActions {
  const store = useTaskComposerStore();
  return useMemo(
    () => ({
      openTaskComposer: (prefill) => store.setState({ request: { kind: 'new', ...prefill } }),
      openTaskEditor: (task) => store.setState({ request: { kind: 'edit', task } }),
      expandTaskMode: (sourceConversationId, form) =>
        store.setState({ request: { kind: 'taskMode', form, sourceConversationId } }),
    }),
    [store],
  );
}
