import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListStates } from '@/components/app/ListStates';
import { List } from '@/components/ui/List';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { PagedList } from '@/hooks/cache/usePagedQuery';
import { usePrefetchConversations } from '@/hooks/chats/usePrefetchConversations';
import type { TaskListItem } from '@/utils/tasks/taskSections';

import { TaskRow } from '../TaskRow';
import { useStyles } from './TaskList.styles';
import { TaskListSkeleton } from './TaskListSkeleton';

interface TaskListProps {
  list: PagedList<TaskListItem>;
  emptyState: ReactElement;
  /** Scrolls with the rows, and stays above the loading, error and empty states. */
  header?: ReactElement;
  hasFloatingButton?: boolean;
}

function renderItem({ item }: { item: TaskListItem }): ReactElement {
  return typeof item === 'string' ? <SectionLabel>{item}</SectionLabel> : <TaskRow task={item} />;
}

export function TaskList({
  list,
  emptyState,
  header,
  hasFloatingButton,
}: TaskListProps): ReactElement {
  const styles = useStyles();
  const { items } = list;
  const tasks = useMemo(() => items.filter((item) => typeof item !== 'string'), [items]);
  usePrefetchConversations(tasks);

  return (
    <>
      {items.length === 0 && <View style={styles.fixedHeader}>{header}</View>}
      <ListStates list={list} skeleton={<TaskListSkeleton />} emptyState={emptyState}>
        <List
          variant="cards"
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => (typeof item === 'string' ? 'heading' : 'task')}
          renderItem={renderItem}
          ListHeaderComponent={header}
          keyboardDismissMode="on-drag"
          onRefresh={list.refresh}
          paging={list}
          hasFloatingButton={hasFloatingButton}
        />
      </ListStates>
    </>
  );
}
