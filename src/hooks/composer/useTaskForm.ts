import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch, type FieldErrors, type ResolverResult } from 'react-hook-form';

import type { TaskComposerRequest } from '@/hooks/tasks/useTaskComposer';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { DraftContext, TaskForm, ValidTask } from '@/utils/taskDraft/TaskDraft';
import {
  createFormFromTask,
  createFormFromText,
  removeFormerMembers,
  resolveTaskForm,
} from '@/utils/taskDraft/taskForm';
import { validateTask } from '@/utils/taskDraft/validateTask';

import { useTaskFormStorage } from './useTaskFormStorage';

interface TaskFormOptions {
  request: TaskComposerRequest;
  context: DraftContext;
  /** The server refused to create the task: it is validated as a new one, from the start. */
  isRepair: boolean;
  /** Called at most once. */
  onSubmit: (task: ValidTask) => void;
}

interface TaskFormControls {
  form: TaskForm;
  errors: FieldErrors<TaskForm>;
  /** The form was opened with changes that had been left unsent. */
  isRestored: boolean;
  updateForm: (changes: Partial<TaskForm>) => void;
  discardChanges: () => void;
  submitForm: () => Promise<void>;
}

function createInitialForm(request: TaskComposerRequest, context: DraftContext): TaskForm {
  switch (request.kind) {
    case 'new': {
      const { text = '', assigneeId = null } = request;
      return { ...createFormFromText(text, context), assigneeId };
    }
    case 'taskMode':
      return request.form;
    case 'edit':
      return createFormFromTask(request.task, context);
  }
}

/** Holds the Task composer's values, and stores each change until the form is submitted. */
export function useTaskForm({
  request,
  context,
  isRepair,
  onSubmit,
}: TaskFormOptions): TaskFormControls {
  const { loadForm, saveForm, deleteForm } = useTaskFormStorage(request);
  const { getMember, isLoading: areMembersLoading } = useMembers();
  const [restoredForm, setRestoredForm] = useState(loadForm);
  const [defaultValues] = useState(() => getDefaultValues(restoredForm));
  const isSubmittedRef = useRef(false);
  const { control, formState, getValues, setValues, trigger, reset, handleSubmit } = useForm({
    defaultValues,
    resolver: validateForm,
  });
  const form = useWatch({ control, compute: (values: TaskForm) => values });
  const showsErrors = formState.isSubmitted || isRepair;

  useEffect(() => {
    // A change of one field can correct another: the title may hold the deadline.
    if (showsErrors) {
      void trigger();
    }
  }, [showsErrors, form, trigger]);

  function getDefaultValues(values = createInitialForm(request, context)): TaskForm {
    if (request.kind === 'edit' && !isRepair) {
      // The editor does not show these fields, and a stored form may predate a change of them.
      const { assigneeId, watcherIds } = request.task;
      return { ...values, assigneeId, watcherIds };
    }
    return removeFormerMembers(values, (userId) => areMembersLoading || getMember(userId).isActive);
  }

  function validateForm(values: TaskForm): ResolverResult<TaskForm, ValidTask> {
    const { validTask, errors } = validateTask(resolveTaskForm(values, context), {
      now: context.now,
      currentDeadlineUtc:
        request.kind === 'edit' && !isRepair ? request.task.deadlineUtc : undefined,
    });
    const errorEntries = Object.entries(errors).map(([name, message]) => [
      name,
      { type: 'validate', message },
    ]);
    return validTask
      ? { values: validTask, errors: {} }
      : { values: {}, errors: Object.fromEntries(errorEntries) };
  }

  function updateForm(changes: Partial<TaskForm>): void {
    setValues(changes);
    saveForm(getValues());
  }

  function discardChanges(): void {
    deleteForm();
    setRestoredForm(undefined);
    reset(getDefaultValues());
  }

  function submitOnce(task: ValidTask): void {
    if (!isSubmittedRef.current) {
      isSubmittedRef.current = true;
      onSubmit(task);
      deleteForm();
    }
  }

  return {
    form,
    errors: formState.errors,
    isRestored: restoredForm !== undefined,
    updateForm,
    discardChanges,
    submitForm: () => handleSubmit(submitOnce)(),
  };
}
