import type { ReactElement } from 'react';

import { usePendingLink } from '@/hooks/links/usePendingLink';

import { InvitationsOpener } from './InvitationsOpener';
import { TargetOpener } from './TargetOpener';
import { TaskOpener } from './TaskOpener';

/** Opens the pending link of a signed-in user. It must follow the navigator that it drives. */
export function LinkOpener(): ReactElement | null {
  const { link, clearLink } = usePendingLink();
  switch (link?.type) {
    case 'invitations':
      return <InvitationsOpener onDone={clearLink} />;
    case 'task':
      return <TaskOpener taskId={link.taskId} onDone={clearLink} />;
    case 'target':
      return <TargetOpener target={link.target} onDone={clearLink} />;
    default:
      return null;
  }
}
