import type { ReactElement } from 'react';

import { TaskRating } from '@/components/ratings/TaskRating';
import { useUserId } from '@/hooks/session/useUserServices';
import { useRefusedCreation } from '@/hooks/tasks/useTask';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';
import { canEdit, canPerformAction } from '@/utils/tasks/taskRules';

import { AssigneeControls } from './AssigneeControls';
import { ButtonRow, RowButton } from './ButtonRow';
import { RefusedCreationNotice } from './RefusedCreationNotice';
import type { TaskSectionProps } from './TaskSectionProps';

/**
 * The controls for the user's role and the task's status. On a self-assigned task they are the
 * assignee's; the creator's actions are always in the menu too.
 */
export function TaskControls({ task, onOpenSheet }: TaskSectionProps): ReactElement {
  const userId = useUserId();
  const refusal = useRefusedCreation(task.id);
  const { openTaskEditor } = useTaskComposer();

  if (refusal) {
    return <RefusedCreationNotice task={task} refusal={refusal} />;
  }
  if (canPerformAction(task, 'set_progress', userId)) {
    return <AssigneeControls task={task} onOpenSheet={onOpenSheet} />;
  }
  if (canEdit(task, userId)) {
    return (
      <ButtonRow>
        <RowButton label="Edit" variant="secondary" onPress={() => openTaskEditor(task)} />
        <RowButton label="Reassign" variant="secondary" onPress={() => onOpenSheet('reassign')} />
        <RowButton label="Cancel task" variant="secondary" onPress={() => onOpenSheet('cancel')} />
      </ButtonRow>
    );
  }
  if (canPerformAction(task, 'reassign', userId)) {
    return (
      <ButtonRow>
        <RowButton label="Reassign" onPress={() => onOpenSheet('reassign')} />
      </ButtonRow>
    );
  }
  return <TaskRating task={task} variant="panel" />;
}
