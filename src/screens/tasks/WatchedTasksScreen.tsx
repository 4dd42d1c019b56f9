import type { ReactElement } from 'react';

import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { TaskList } from '@/components/tasks/list/TaskList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useTaskList } from '@/hooks/tasks/useTaskList';
import type { ScreenProps } from '@/navigation/routes';

import { useStyles } from './WatchedTasksScreen.styles';

export function WatchedTasksScreen({ navigation }: ScreenProps<'WatchedTasks'>): ReactElement {
  const styles = useStyles();
  return (
    <Screen header={<ScreenHeader title="Watching" onBack={navigation.goBack} />}>
      <ConnectionBanner />
      <TaskList
        list={useTaskList('watching')}
        header={
          <Text variant="footnote" color="textSecondary" style={styles.hint}>
            Once finished, a task that you watch moves to Completed or Canceled.
          </Text>
        }
        emptyState={
          <EmptyState
            illustration="tasks"
            title="You’re not watching any tasks"
            description="A task appears here when someone adds you to it as a watcher."
          >
            <Button label="Back to tasks" variant="secondary" onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
