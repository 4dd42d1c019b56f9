import { useEffect } from 'react';

import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useTask, useTaskRequest } from '@/hooks/tasks/useTask';
import { useCurrentWorkspace } from '@/hooks/workspaces/useCurrentWorkspace';
import { useStackNavigation } from '@/navigation/routes';
import { getErrorMessage } from '@/services/api/errorMessages';

interface TaskOpenerProps {
  taskId: string;
  onDone: () => void;
}

/**
 * A task link does not name its workspace. Task detail opens at once in the open workspace. If the
 * task turns out to belong to another, that one opens, and its new instance navigates again.
 */
export function TaskOpener({ taskId, onDone }: TaskOpenerProps): null {
  const navigation = useStackNavigation();
  const { showSnackbar } = useSnackbar();
  const { preferences } = useUserServices();
  const openWorkspaceId = useCurrentWorkspace()?.id;
  const taskWorkspaceId = useTask(taskId)?.workspaceId;
  const { error, isDenied } = useTaskRequest(taskId);

  useEffect(() => {
    if (openWorkspaceId) {
      navigation.navigate('Task', { taskId });
    }
  }, [openWorkspaceId, taskId, navigation]);

  useEffect(() => {
    if (taskWorkspaceId && taskWorkspaceId !== openWorkspaceId) {
      preferences.setState({ workspaceId: taskWorkspaceId });
    } else if (taskWorkspaceId || error) {
      onDone();
    }
  }, [taskWorkspaceId, openWorkspaceId, error, preferences, onDone]);

  // Without an open workspace there is no Task detail to show the failure.
  useEffect(() => {
    if (error && !openWorkspaceId) {
      showSnackbar({
        message: isDenied ? 'You don’t have access to this task.' : getErrorMessage(error),
      });
    }
  }, [error, isDenied, openWorkspaceId, showSnackbar]);

  return null;
}
