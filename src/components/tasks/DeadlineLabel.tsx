import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { useTimeContext } from '@/hooks/time/useTimeContext';
import type { Task } from '@/services/api/generated';
import { formatTaskDeadline } from '@/utils/tasks/taskLabels';
import { isOverdue } from '@/utils/tasks/taskRules';

import { IconLabel } from './IconLabel';

/**
 * The deadline in the viewer's timezone, red while overdue, or whether a completed task met it.
 * Renders nothing without a deadline.
 */
export function DeadlineLabel({ task }: { task: Task }): ReactElement | null {
  const timeContext = useTimeContext();
  const text = formatTaskDeadline(task, timeContext);
  if (!text) {
    return null;
  }
  const isAlert = isOverdue(task, timeContext.now);
  return <IconLabel icon={isAlert ? CircleAlert : Clock} text={text} isAlert={isAlert} />;
}
