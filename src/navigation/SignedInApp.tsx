import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { TimeProvider } from '@/components/app/TimeProvider';
import { WorkspaceProvider } from '@/components/app/WorkspaceProvider';
import { LinkOpener } from '@/components/links/LinkOpener';
import { NotificationBanner } from '@/components/notifications/NotificationBanner';
import { RefusalNotices } from '@/components/outbox/RefusalNotices';
import { RatingUndoNotices } from '@/components/ratings/RatingUndoNotices';
import { TaskComposerProvider } from '@/components/taskComposer/TaskComposerProvider';
import { TaskComposerSheet } from '@/components/taskComposer/TaskComposerSheet';
import { UserServicesContext } from '@/hooks/session/useUserServices';
import { useCurrentWorkspace } from '@/hooks/workspaces/useCurrentWorkspace';
import type { UserServices } from '@/services/session/userServices';

import { NavigationRoot } from './NavigationRoot';
import { PickerNavigator, WorkspaceNavigator } from './StackNavigators';

function WorkspaceSwitch(): ReactElement {
  const workspace = useCurrentWorkspace();
  if (!workspace) {
    return (
      <NavigationRoot>
        <PickerNavigator />
        <LinkOpener />
        <NotificationBanner />
      </NavigationRoot>
    );
  }
  return (
    <WorkspaceProvider key={workspace.id} workspaceId={workspace.id}>
      <TaskComposerProvider>
        <NavigationRoot>
          <WorkspaceNavigator />
          <LinkOpener />
          <TaskComposerSheet />
          <RefusalNotices />
          <RatingUndoNotices />
          <NotificationBanner />
        </NavigationRoot>
      </TaskComposerProvider>
    </WorkspaceProvider>
  );
}

export function SignedInApp({ services }: { services: UserServices }): ReactElement {
  return (
    <UserServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <TimeProvider>
          <WorkspaceSwitch />
        </TimeProvider>
      </QueryClientProvider>
    </UserServicesContext>
  );
}
