import type { ReactElement } from 'react';

import type { SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import { useIsRatingEditable } from '@/hooks/ratings/useIsRatingEditable';
import { useTask } from '@/hooks/tasks/useTask';
import type { Task } from '@/services/api/generated';

import { EditableRateSheet } from './EditableRateSheet';
import { ReadOnlyRateSheet } from './ReadOnlyRateSheet';

interface RateSheetProps extends SheetVisibilityProps {
  taskId: string;
}

/** Asks the creator for stars and a comment. It is read-only once the rating is final. */
export function RateSheet({ taskId, isOpen, onClose }: RateSheetProps): ReactElement | null {
  const task = useTask(taskId);
  return isOpen && task ? <OpenRateSheet key={taskId} task={task} onClose={onClose} /> : null;
}

function OpenRateSheet(props: { task: Task; onClose: () => void }): ReactElement | null {
  const { rating } = props.task;
  const isEditable = useIsRatingEditable(props.task);
  if (isEditable) {
    return <EditableRateSheet {...props} />;
  }
  return rating ? <ReadOnlyRateSheet rating={rating} {...props} /> : null;
}
