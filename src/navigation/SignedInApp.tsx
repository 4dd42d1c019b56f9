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
import { useAutomaticTimezone } from '@/hooks/profile/useAutomaticTimezone';
import { UserServicesContext } from '@/hooks/session/useUserServices';
import { useCurrentWorkspace } from '@/hooks/workspaces/useCurrentWorkspace';
import { SetupScreen } from '@/screens/auth/SetupScreen';
import type { UserServices } from '@/services/session/userServices';
import type { SetupStep } from '@/utils/accounts/getSetupSteps';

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

interface SignedInAppProps {
  services: UserServices;
  /** A question to answer before the rest of the app opens. */
  setupStep?: SetupStep;
}

function SignedInContent({ setupStep }: Pick<SignedInAppProps, 'setupStep'>): ReactElement {
  useAutomaticTimezone();
  return setupStep ? <SetupScreen step={setupStep} /> : <WorkspaceSwitch />;
}

export function SignedInApp({ services, setupStep }: SignedInAppProps): ReactElement {
  return (
    <UserServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <TimeProvider>
          <SignedInContent setupStep={setupStep} />
        </TimeProvider>
      </QueryClientProvider>
    </UserServicesContext>
  );
}
