import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { createTaskComposerStore, TaskComposerContext } from '@/hooks/tasks/useTaskComposer';

/** Belongs above the sheet host, so that the content of other sheets can open the composer. */
export function TaskComposerProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(createTaskComposerStore);
  return <TaskComposerContext value={store}>{children}</TaskComposerContext>;
}
