import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';

import { TaskRow } from '@/components/tasks/TaskRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import type { PagingState } from '@/hooks/cache/usePagedQuery';
import { useSharedTasks } from '@/hooks/chats/useSharedTasks';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { Conversation, Role } from '@/services/api/generated';

import { ContactDetailsCard } from './ContactDetailsCard';
import { ConversationOverview } from './ConversationOverview';
import { ConversationSettingsCard } from './ConversationSettingsCard';
import { useStyles } from './DirectChatInfo.styles';

const roleLabels: Record<Role, string> = { admin: 'Workspace admin', member: 'Workspace member' };

function SharedTasksPlaceholder({ list }: { list: PagingState }): ReactElement {
  const styles = useStyles();
  if (list.isLoading) {
    return (
      <Card>
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton width="60%" height={14} />
          <Skeleton width="40%" />
          <Skeleton height={6} />
        </SkeletonGroup>
      </Card>
    );
  }
  return (
    <Card style={styles.placeholder}>
      <Text variant="callout" color="textSecondary" align="center">
        {list.error ? getErrorMessage(list.error) : 'Tasks that you give each other appear here.'}
      </Text>
      {list.error && <Button label="Retry" variant="secondary" onPress={list.refresh} />}
    </Card>
  );
}

interface DirectChatInfoProps {
  conversation: Conversation;
  partnerId: string;
}

export function DirectChatInfo({ conversation, partnerId }: DirectChatInfoProps): ReactElement {
  const partner = useMembers().getMember(partnerId);
  const tasks = useSharedTasks(partnerId);
  const { openTaskComposer } = useTaskComposer();
  const assignAction = {
    label: 'Assign task',
    icon: SquareCheckBig,
    onPress: () =>
      openTaskComposer({ assigneeId: partnerId, sourceConversationId: conversation.id }),
  };
  return (
    <List
      variant="cards"
      data={tasks.items}
      keyExtractor={(task) => task.id}
      renderItem={({ item }) => <TaskRow task={item} />}
      ListHeaderComponent={
        <ConversationOverview
          conversation={conversation}
          subtitle={partner.isActive ? roleLabels[partner.role] : 'No longer in this workspace'}
          action={partner.isActive ? assignAction : undefined}
        >
          {partner.isActive && <ContactDetailsCard member={partner} />}
          <ConversationSettingsCard conversationId={conversation.id} />
          <SectionLabel>Tasks between you</SectionLabel>
        </ConversationOverview>
      }
      ListEmptyComponent={<SharedTasksPlaceholder list={tasks} />}
      paging={tasks}
      onRefresh={tasks.refresh}
    />
  );
}
