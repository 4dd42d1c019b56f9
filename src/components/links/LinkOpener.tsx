import { useEffect, type ReactElement } from 'react';

import { useSheetStack } from '@/components/ui/Sheet/sheetStack';
import { usePendingLink } from '@/hooks/links/usePendingLink';
import { useWorkspaceDirectory } from '@/hooks/workspaces/useWorkspaceDirectory';

import { InvitationsOpener } from './InvitationsOpener';
import { SignInLinkOpener } from './SignInLinkOpener';
import { TargetOpener } from './TargetOpener';
import { TaskOpener } from './TaskOpener';

/** Opens the links of a signed-in user. It must follow the navigator that it drives. */
export function LinkOpener(): ReactElement | null {
  const { link, clearLink } = usePendingLink();
  const sheetStack = useSheetStack();
  // The first response decides which workspace opens, which would unmount a running opener.
  const { isFetched } = useWorkspaceDirectory();

  useEffect(() => {
    if (link) {
      sheetStack.getState().openSheets.forEach((sheet) => sheet.onClose());
    }
  }, [link, sheetStack]);

  if (!isFetched) {
    return null;
  }
  return (
    <>
      <SignInLinkOpener />
      {link?.type === 'invitations' && <InvitationsOpener onDone={clearLink} />}
      {link?.type === 'task' && <TaskOpener taskId={link.taskId} onDone={clearLink} />}
      {link?.type === 'target' && <TargetOpener target={link.target} onDone={clearLink} />}
    </>
  );
}
