import { useEffect } from 'react';

import { useUserServices } from '@/hooks/session/useUserServices';
import { useCurrentWorkspace } from '@/hooks/workspaces/useCurrentWorkspace';
import { useWorkspaceDirectory } from '@/hooks/workspaces/useWorkspaceDirectory';
import { useStackNavigation } from '@/navigation/routes';
import type { NotificationTarget } from '@/services/api/generated';

interface TargetOpenerProps {
  target: NotificationTarget;
  onDone: () => void;
}

/** A change of workspace mounts a new navigator, and with it a new instance that continues. */
export function TargetOpener({ target, onDone }: TargetOpenerProps): null {
  const navigation = useStackNavigation();
  const { preferences } = useUserServices();
  const isWorkspaceOpen = useCurrentWorkspace()?.id === target.workspaceId;
  const workspaces = useWorkspaceDirectory().data?.workspaces;
  const isMember = workspaces?.some(({ id }) => id === target.workspaceId);

  useEffect(() => {
    const { workspaceId, taskId, conversationId, messageId } = target;
    if (isMember && !isWorkspaceOpen) {
      preferences.setState({ workspaceId });
      return;
    }
    if (isWorkspaceOpen && taskId) {
      navigation.navigate('Task', { taskId, messageId });
    } else if (isWorkspaceOpen) {
      navigation.navigate('Conversation', { conversationId, messageId });
    }
    onDone();
  }, [target, isMember, isWorkspaceOpen, navigation, preferences, onDone]);

  return null;
}
