import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardAvoidingScreen } from '@/components/ui/KeyboardAvoidingScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { PeopleList } from '@/components/workspaces/settings/PeopleList';
import { WorkspaceNameSheet } from '@/components/workspaces/WorkspaceNameSheet';
import { useCurrentWorkspace } from '@/hooks/workspaces/useCurrentWorkspace';
import { useRenameWorkspace } from '@/hooks/workspaces/useWorkspaceWrites';
import type { ScreenProps } from '@/navigation/routes';

export function WorkspaceSettingsScreen({
  navigation,
}: ScreenProps<'WorkspaceSettings'>): ReactElement {
  const workspace = useCurrentWorkspace();
  const renaming = useRenameWorkspace();
  const [isRenaming, setIsRenaming] = useState(false);
  const isAdmin = workspace?.role === 'admin';

  const header = (
    <ScreenHeader
      title="Workspace settings"
      subtitle={workspace?.name}
      onBack={navigation.goBack}
      trailing={
        isAdmin && (
          <IconButton
            icon={Pencil}
            iconSize="md"
            label="Rename workspace"
            onPress={() => setIsRenaming(true)}
          />
        )
      }
    />
  );

  return (
    <KeyboardAvoidingScreen header={header}>
      <ConnectionBanner />
      {isAdmin ? (
        <PeopleList />
      ) : (
        <EmptyState
          icon={Lock}
          title="For admins only"
          description="Only an admin can invite people and manage members."
        >
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      )}
      <WorkspaceNameSheet
        title="Rename workspace"
        submitLabel="Save"
        initialValue={workspace?.name}
        mutation={renaming}
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </KeyboardAvoidingScreen>
  );
}
