import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import type { SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import { MemberPickerSheet } from '@/components/workspaces/MemberPickerSheet';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { Task } from '@/services/api/generated';
import { getFirstName } from '@/utils/text/names';

interface ReassignSheetProps extends SheetVisibilityProps {
  task: Task;
  onSubmit: (assigneeId: string) => void;
}

/** Picks the new assignee, then asks for confirmation with the consequences. */
export function ReassignSheet({
  task,
  onSubmit,
  ...visibilityProps
}: ReassignSheetProps): ReactElement {
  const { getDisplayName } = useMembers();
  const [selectedId, setSelectedId] = useState<string>();
  const keepsAccess = task.assigneeId === selectedId || task.assigneeId === task.creatorId;
  const accessNote = keepsAccess
    ? ''
    : ` ${getDisplayName(task.assigneeId)} loses access to it, unless they were a watcher before.`;

  return (
    <>
      <MemberPickerSheet
        title="Reassign to"
        // A declined task may go back to the same person.
        excludedIds={task.status === 'declined' ? [] : [task.assigneeId]}
        onSelect={setSelectedId}
        {...visibilityProps}
      />
      {selectedId !== undefined && (
        <ConfirmationSheet
          isOpen
          onClose={() => setSelectedId(undefined)}
          icon={ArrowRightLeft}
          title={`Reassign to ${getFirstName(getDisplayName(selectedId))}?`}
          description={`“${task.title}” starts again as open, at 0%.${accessNote}`}
          confirmLabel="Reassign task"
          onConfirm={() => {
            setSelectedId(undefined);
            onSubmit(selectedId);
          }}
        />
      )}
    </>
  );
}
