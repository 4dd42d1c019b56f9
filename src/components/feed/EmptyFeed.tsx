import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';
import { useCurrentWorkspace } from '@/hooks/workspaces/useCurrentWorkspace';
import { useStackNavigation } from '@/navigation/routes';

export function EmptyFeed(): ReactElement {
  const navigation = useStackNavigation();
  const { openTaskComposer } = useTaskComposer();
  const isAdmin = useCurrentWorkspace()?.role === 'admin';
  return (
    <EmptyState
      illustration="feed"
      title="Nothing yet."
      description="Updates on your tasks appear here."
    >
      <Button label="Create a task" icon={Plus} onPress={() => openTaskComposer()} />
      {isAdmin && (
        <Button
          label="Invite your team"
          variant="text"
          onPress={() => navigation.navigate('WorkspaceSettings')}
        />
      )}
    </EmptyState>
  );
}
