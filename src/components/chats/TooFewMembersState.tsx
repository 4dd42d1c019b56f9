import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentWorkspace } from '@/hooks/workspaces/useCurrentWorkspace';
import { useStackNavigation } from '@/navigation/routes';

/** Replaces the member list when the workspace is too small for the new chat. */
export function TooFewMembersState({ title }: { title: string }): ReactElement {
  const navigation = useStackNavigation();
  const isAdmin = useCurrentWorkspace()?.role === 'admin';
  return (
    <EmptyState
      illustration="workspaces"
      title={title}
      description={
        isAdmin
          ? 'Teammates appear here as soon as they accept your invitation.'
          : 'Ask an admin to invite more people to this workspace.'
      }
    >
      {isAdmin && (
        <Button
          label="Invite your team"
          icon={UserPlus}
          onPress={() => navigation.navigate('WorkspaceSettings')}
        />
      )}
    </EmptyState>
  );
}
