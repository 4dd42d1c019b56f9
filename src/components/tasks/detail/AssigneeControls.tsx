import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { usePerformTaskAction } from '@/hooks/tasks/usePerformTaskAction';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { ButtonRow, RowButton } from './ButtonRow';
import { ProgressChips } from './ProgressChips';
import type { TaskSectionProps } from './TaskSectionProps';

const acceptedLabelDurationMs = 800;

export function AssigneeControls({ task, onOpenSheet }: TaskSectionProps): ReactElement {
  const performTaskAction = usePerformTaskAction();
  const isOpen = task.status === 'open';
  // Complete is final, so it takes the position of Accept only after a double tap has ended.
  const wasOpen = useDebouncedValue(isOpen, acceptedLabelDurationMs);
  const hasAcceptButton = isOpen || wasOpen;

  function selectProgress(progress: number): void {
    if (progress === 100) {
      onOpenSheet('complete');
    } else if (progress !== task.progress) {
      performTaskAction(task, { type: 'set_progress', progress });
    }
  }

  return (
    <>
      <ProgressChips progress={task.progress} onSelect={selectProgress} />
      <ButtonRow>
        <RowButton label="Decline" variant="secondary" onPress={() => onOpenSheet('decline')} />
        <RowButton
          label="Complete"
          variant={hasAcceptButton ? 'secondary' : 'primary'}
          icon={hasAcceptButton ? undefined : Check}
          onPress={() => performTaskAction(task, { type: 'complete' })}
        />
        {hasAcceptButton && (
          <RowButton
            label={isOpen ? 'Accept' : 'Accepted'}
            isDisabled={!isOpen}
            onPress={() => performTaskAction(task, { type: 'accept' })}
          />
        )}
      </ButtonRow>
    </>
  );
}
