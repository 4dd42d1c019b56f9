import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { TaskList } from '@/components/tasks/list/TaskList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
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
        header={<View style={styles.topMargin} />}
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
