import type { PropsWithChildren, ReactElement } from 'react';

import { useMemberDirectoryQuery } from '@/hooks/workspaces/useMemberDirectoryQuery';
import { MemberDirectoryContext } from '@/hooks/workspaces/useMembers';
import { WorkspaceIdContext } from '@/hooks/workspaces/useWorkspaceId';

export function WorkspaceProvider({
  workspaceId,
  children,
}: PropsWithChildren<{ workspaceId: string }>): ReactElement {
  const memberDirectory = useMemberDirectoryQuery(workspaceId);
  return (
    <WorkspaceIdContext value={workspaceId}>
      <MemberDirectoryContext value={memberDirectory}>{children}</MemberDirectoryContext>
    </WorkspaceIdContext>
  );
}
