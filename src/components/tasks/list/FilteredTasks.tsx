import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { PagedList } from '@/hooks/cache/usePagedQuery';
import { useCompletedTaskList } from '@/hooks/tasks/useCompletedTaskList';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';
import { useTaskList } from '@/hooks/tasks/useTaskList';
import type { TabFilter } from '@/utils/tasks/taskFilters';
import type { TaskListItem } from '@/utils/tasks/taskSections';

import { TaskList } from './TaskList';
import { WatchingRow } from './WatchingRow';

const emptyTexts: Record<TabFilter, { title: string; description: string }> = {
  sent: {
    title: 'Nothing handed off',
    description: 'Tasks that you assign stay here until they are finished.',
  },
  received: {
    title: 'Nothing is waiting for you',
    description: 'New tasks for you appear here until you accept them.',
  },
  in_progress: {
    title: 'Nothing in progress',
    description: 'Tasks move here once they are accepted or progress is reported.',
  },
  completed: {
    title: 'Nothing completed yet',
    description: 'Finished work appears here, ready to be rated.',
  },
  canceled: {
    title: 'Nothing canceled',
    description: 'Canceled and declined tasks are kept here with their chats.',
  },
};

interface FilteredTasksProps {
  filter: TabFilter;
}

/** The list of one filter of the Tasks tab. */
export function FilteredTasks({ filter }: FilteredTasksProps): ReactElement {
  // The key starts each filter at the top of its list.
  return filter === 'completed' ? (
    <CompletedTasks />
  ) : (
    <UngroupedTasks key={filter} filter={filter} />
  );
}

function CompletedTasks(): ReactElement {
  return <FilterContent filter="completed" list={useCompletedTaskList()} />;
}

function UngroupedTasks({ filter }: FilteredTasksProps): ReactElement {
  return <FilterContent filter={filter} list={useTaskList(filter)} />;
}

function FilterContent({
  filter,
  list,
}: FilteredTasksProps & { list: PagedList<TaskListItem> }): ReactElement {
  const { openTaskComposer } = useTaskComposer();
  return (
    <TaskList
      list={list}
      header={<WatchingRow />}
      hasFloatingButton
      emptyState={
        <EmptyState illustration="tasks" {...emptyTexts[filter]}>
          <Button label="Assign a task" variant="tonal" onPress={openTaskComposer} />
        </EmptyState>
      }
    />
  );
}
