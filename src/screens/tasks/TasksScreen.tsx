import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { TabHeader } from '@/components/app/TabHeader';
import { FilteredTasks } from '@/components/tasks/list/FilteredTasks';
import { TaskFilterBar } from '@/components/tasks/list/TaskFilterBar';
import { TaskSearchResults } from '@/components/tasks/list/TaskSearchResults';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { KeyboardAvoidingScreen } from '@/components/ui/KeyboardAvoidingScreen';
import { ScreenBackHandler } from '@/components/ui/ScreenBackHandler';
import { SearchField } from '@/components/ui/SearchField';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';
import { usePrefetchTaskLists } from '@/hooks/tasks/useTaskList';
import { LIMITS } from '@/utils/text/limits';

import { useStyles } from './TasksScreen.styles';

export function TasksScreen(): ReactElement {
  const styles = useStyles();
  const { preferences } = useUserServices();
  const filter = useStore(preferences, (state) => state.taskFilter ?? 'sent');
  const { openTaskComposer } = useTaskComposer();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  usePrefetchTaskLists();

  return (
    <KeyboardAvoidingScreen edges={['top']}>
      <TabHeader title="Tasks" />
      <SearchField
        label="Search tasks"
        value={searchText}
        onChangeText={setSearchText}
        maxLength={LIMITS.maxSearchQueryLength}
        style={styles.search}
      />
      {query ? (
        <TaskSearchResults query={query} />
      ) : (
        <>
          <TaskFilterBar
            selectedFilter={filter}
            onSelect={(taskFilter) => preferences.setState({ taskFilter })}
          />
          <FilteredTasks filter={filter} />
        </>
      )}
      <FloatingButton icon={Plus} label="New task" onPress={openTaskComposer} />
      {searchText !== '' && <ScreenBackHandler onBack={() => setSearchText('')} />}
    </KeyboardAvoidingScreen>
  );
}
