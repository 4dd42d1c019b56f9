import Check from 'lucide-react-native/icons/check';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { useDraftContext } from '@/hooks/composer/useDraftContext';
import { findReplaceableCreation } from '@/hooks/composer/useSaveTaskEdit';
import { useTaskForm } from '@/hooks/composer/useTaskForm';
import { useUserServices } from '@/hooks/session/useUserServices';
import type { TaskComposerRequest } from '@/hooks/tasks/useTaskComposer';
import { failureMessages } from '@/services/api/errorMessages';
import type { TaskDraft, ValidTask } from '@/utils/taskDraft/TaskDraft';
import { dismissDeadline, pickDeadline } from '@/utils/taskDraft/taskDraftEdits';
import { editFormDeadline, resolveTaskForm } from '@/utils/taskDraft/taskForm';

import { AssigneeField } from './AssigneeField';
import { DeadlineField } from './DeadlineField';
import { useStyles } from './TaskComposerForm.styles';
import { TaskTextFields } from './TaskTextFields';
import { WatcherButton } from './WatcherButton';

interface TaskComposerFormProps {
  request: TaskComposerRequest;
  onSubmit: (task: ValidTask) => void;
}

export function TaskComposerForm({ request, onSubmit }: TaskComposerFormProps): ReactElement {
  const styles = useStyles();
  const { outbox } = useUserServices();
  const context = useDraftContext();
  const [refusal] = useState(() =>
    request.kind === 'edit'
      ? findReplaceableCreation(outbox.store.getState().entries, request.task.id)?.failure
      : undefined,
  );
  const isRepair = refusal !== undefined;
  // The assignee and the watchers of an existing task are changed from Task detail.
  const isNewTask = request.kind !== 'edit' || isRepair;
  const { form, errors, isRestored, updateForm, discardChanges, submitForm } = useTaskForm({
    request,
    context,
    isRepair,
    onSubmit,
  });
  const task = useMemo(() => resolveTaskForm(form, context), [form, context]);

  function editDeadline(edit: (draft: TaskDraft) => TaskDraft): void {
    updateForm(editFormDeadline(form, edit));
  }

  return (
    <>
      {refusal && refusal.code !== 'deadline_in_past' && (
        <InlineError message={failureMessages[refusal.code]} />
      )}
      {isRestored && (
        <View style={[styles.row, styles.restoredNotice]}>
          <Text variant="footnote" style={styles.shrinking}>
            Draft restored
          </Text>
          <Button label="Discard" variant="text" size="small" onPress={discardChanges} />
        </View>
      )}
      <TaskTextFields
        form={form}
        task={task}
        errors={errors}
        autoFocus={!isRepair}
        onChange={updateForm}
      />
      {isNewTask && (
        <AssigneeField
          assigneeId={task.assigneeId}
          error={errors.assigneeId?.message}
          onSelect={(assigneeId) => updateForm({ assigneeId })}
        />
      )}
      <DeadlineField
        deadlineUtc={task.deadlineUtc}
        assigneeId={task.assigneeId}
        error={errors.deadlineUtc?.message}
        onSelect={(utc) => editDeadline((draft) => pickDeadline(draft, utc, context))}
        onDismiss={() => editDeadline((draft) => dismissDeadline(draft, context))}
      />
      <FieldError message={errors.watcherIds?.message} />
      {isNewTask ? (
        <View style={[styles.row, styles.footer]}>
          <WatcherButton
            watcherIds={task.watcherIds}
            assigneeId={task.assigneeId}
            onChange={(watcherIds) => updateForm({ watcherIds })}
            style={styles.shrinking}
          />
          <Button
            label="Send"
            aria-label="Send task"
            trailingIcon={SendHorizontal}
            onPress={submitForm}
            style={styles.sendButton}
          />
        </View>
      ) : (
        <Button label="Save changes" icon={Check} size="large" onPress={submitForm} />
      )}
    </>
  );
}
