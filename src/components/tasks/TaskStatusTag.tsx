import type { ReactElement } from 'react';

import { Tag } from '@/components/ui/Tag';
import type { Tone } from '@/design/tones';
import type { TaskStatus } from '@/services/api/generated';
import { statusLabels } from '@/utils/tasks/taskLabels';

const statusTones: Record<TaskStatus, Tone> = {
  open: 'primary',
  in_progress: 'info',
  completed: 'success',
  declined: 'danger',
  canceled: 'neutral',
};

export function TaskStatusTag({ status }: { status: TaskStatus }): ReactElement {
  return <Tag label={statusLabels[status]} tone={statusTones[status]} />;
}
