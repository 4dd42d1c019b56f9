import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { StepLayout } from '@/components/auth/StepLayout';
import { NameForm } from '@/components/profile/NameForm';
import { PasswordForm } from '@/components/profile/PasswordForm';
import { Button } from '@/components/ui/Button';
import { useSessionManager } from '@/hooks/session/useSessionManager';
import { useUserServices } from '@/hooks/session/useUserServices';
import type { SetupStep } from '@/utils/accounts/getSetupSteps';

/** One question between a magic-link sign-in and the picker. */
export function SetupScreen({ step }: { step: SetupStep }): ReactElement {
  const sessionManager = useSessionManager();
  const { hasPassword } = useUserServices().initialProfile;

  function completeStep(): void {
    sessionManager.completeSetupStep(step);
  }

  if (step === 'name') {
    return (
      <StepLayout title="Welcome to Baton" description="What should your teammates call you?">
        <NameForm initialName="" submitLabel="Continue" onSaved={completeStep} />
      </StepLayout>
    );
  }
  return (
    <StepLayout
      icon={KeyRound}
      title="Set a password"
      description={
        hasPassword
          ? 'It replaces your old one and signs you out on other devices.'
          : 'Your account has no password now. Set one, or keep signing in with an emailed link.'
      }
    >
      <PasswordForm needsCurrentPassword={false} onSaved={completeStep} />
      <Button label="Not now" variant="text" onPress={completeStep} />
    </StepLayout>
  );
}
