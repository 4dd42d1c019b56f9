import { useState, type ReactElement } from 'react';

import { ConversationView } from '@/components/messages/ConversationView';
import { Screen } from '@/components/ui/Screen';
import { useMarkFeedItemsRead } from '@/hooks/feed/useMarkFeedItemsRead';
import { useHeaderCollapse } from '@/hooks/tasks/useHeaderCollapse';
import type { Task } from '@/services/api/generated';
import { isTaskUpdate } from '@/utils/feed/feedRules';

import { TaskHeader } from './TaskHeader';
import type { TaskSheetName } from './TaskSectionProps';
import { TaskSheets } from './TaskSheets';

interface TaskDetailProps {
  task: Task;
  targetMessageId?: string;
}

export function TaskDetail({ task, targetMessageId }: TaskDetailProps): ReactElement {
  const [sheetName, setSheetName] = useState<TaskSheetName>();
  const { isCollapsed, expandHeader, setIsScrolled } = useHeaderCollapse();
  useMarkFeedItemsRead((feedItem) => isTaskUpdate(feedItem, task.id));

  return (
    <Screen
      edges={['top']}
      background="wallpaper"
      header={
        <TaskHeader
          task={task}
          isCollapsed={isCollapsed}
          onExpand={expandHeader}
          onOpenSheet={setSheetName}
        />
      }
    >
      <ConversationView
        conversationId={task.conversationId}
        targetMessageId={targetMessageId}
        onScrolledChange={setIsScrolled}
      />
      <TaskSheets
        task={task}
        sheetName={sheetName}
        onOpenSheet={setSheetName}
        onClose={() => setSheetName(undefined)}
      />
    </Screen>
  );
}
