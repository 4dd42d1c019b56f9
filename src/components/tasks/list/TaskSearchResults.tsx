import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListStates } from '@/components/app/ListStates';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useTaskSearch } from '@/hooks/tasks/useTaskSearch';

import { TaskRow } from '../TaskRow';
import { TaskListSkeleton } from './TaskListSkeleton';
import { useStyles } from './TaskSearchResults.styles';

export function TaskSearchResults({ query }: { query: string }): ReactElement {
  const styles = useStyles();
  const results = useTaskSearch(query);
  return (
    <ListStates
      list={results}
      skeleton={<TaskListSkeleton />}
      emptyState={
        <EmptyState
          illustration="search"
          title="No tasks found"
          description="Try another word from the title or the description."
        />
      }
    >
      <List
        variant="cards"
        data={results.items}
        keyExtractor={(task) => task.id}
        renderItem={({ item }) => <TaskRow task={item} query={query} />}
        keyboardDismissMode="on-drag"
        onRefresh={results.refresh}
        paging={{ ...results, isLoadingMore: results.isLoading || results.isLoadingMore }}
        ListFooterComponent={
          results.error && (
            <View style={styles.footer}>
              <Text variant="footnote" color="textSecondary" align="center">
                Only the tasks saved on this phone were searched.
              </Text>
              <Button label="Retry" variant="text" onPress={results.refresh} />
            </View>
          )
        }
        hasFloatingButton
      />
    </ListStates>
  );
}
