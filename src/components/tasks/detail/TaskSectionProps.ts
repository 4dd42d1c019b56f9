import type { Task } from '@/services/api/generated';

export type TaskSheetName =
  'menu' | 'watchers' | 'leave' | 'complete' | 'decline' | 'cancel' | 'reassign' | 'rate';

/** The props of a part of Task detail that can open one of its sheets. */
export interface TaskSectionProps {
  task: Task;
  onOpenSheet: (sheetName: TaskSheetName) => void;
}
