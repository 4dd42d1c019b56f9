import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { CardGroup } from '@/components/ui/CardGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { WorkspaceDirectory } from '@/services/api/generated';

import { InvitationCard } from './InvitationCard';
import { WaitingInvitationCard } from './WaitingInvitationCard';
import { WorkspaceRow } from './WorkspaceRow';

interface DirectorySectionsProps {
  directory: WorkspaceDirectory;
  onCreate: () => void;
}

export function DirectorySections({ directory, onCreate }: DirectorySectionsProps): ReactElement {
  const { workspaces, invitations, invitationCount } = directory;
  if (workspaces.length === 0 && invitationCount === 0) {
    return (
      <EmptyState
        illustration="workspaces"
        title="Create or join a workspace"
        description="Start one for your team, or ask an admin to invite you. Invitations appear here."
      >
        <Button label="Create a workspace" icon={Plus} onPress={onCreate} />
      </EmptyState>
    );
  }
  return (
    <>
      {invitationCount > 0 && <SectionLabel>Invitations</SectionLabel>}
      {invitationCount > invitations.length && <WaitingInvitationCard count={invitationCount} />}
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {workspaces.length > 0 && (
        <>
          <SectionLabel>Your workspaces</SectionLabel>
          <CardGroup>
            {workspaces.map((workspace) => (
              <WorkspaceRow key={workspace.id} workspace={workspace} />
            ))}
          </CardGroup>
        </>
      )}
      <Button
        label="Create a workspace"
        variant="secondary"
        size="large"
        icon={Plus}
        onPress={onCreate}
      />
    </>
  );
}
