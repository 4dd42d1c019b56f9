import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';

export function EmptyFeed(): ReactElement {
  const { openTaskComposer } = useTaskComposer();
  return (
    <EmptyState
      illustration="feed"
      title="Nothing yet."
      description="Updates on your tasks appear here."
    >
      <Button label="Create a task" icon={Plus} onPress={() => openTaskComposer()} />
    </EmptyState>
  );
}
