import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, type ReactElement } from 'react';

import { StepLayout } from '@/components/auth/StepLayout';
import { NewLinkForm } from '@/components/auth/NewLinkForm';
import { Button } from '@/components/ui/Button';
import type { IconComponent } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { useMagicLinkSignIn } from '@/hooks/auth/useSignIn';
import type { AuthScreenProps } from '@/navigation/authRoutes';
import { getErrorMessage } from '@/services/api/errorMessages';
import { getFailure, type FailureCode } from '@/services/api/requestFailure';

interface Explanation {
  icon: IconComponent;
  title: string;
  description: string;
}

const explanations: Partial<Record<FailureCode, Explanation>> = {
  link_expired: {
    icon: Hourglass,
    title: 'This link has expired',
    description: 'A sign-in link works for 15 minutes. We can send you a new one.',
  },
  link_used: {
    icon: MailCheck,
    title: 'This link was already used',
    description: 'A sign-in link works only once. We can send you a new one.',
  },
  link_invalid: {
    icon: Link2Off,
    title: 'This link doesn’t work',
    description: 'It may be old or incomplete. We can send you a new one.',
  },
};

export function SignInLinkScreen({
  route,
  navigation,
}: AuthScreenProps<'SignInLink'>): ReactElement {
  const { token } = route.params;
  const { mutate: signIn, error } = useMagicLinkSignIn();

  useEffect(() => signIn({ token }), [signIn, token]);

  if (!error) {
    return (
      <StepLayout title="Signing you in" description="This only takes a moment.">
        <Spinner size="large" />
      </StepLayout>
    );
  }
  const explanation = explanations[getFailure(error).code];
  if (explanation) {
    return (
      <StepLayout {...explanation} onBack={navigation.goBack}>
        <NewLinkForm onSent={(email) => navigation.popTo('CheckEmail', { email })} />
      </StepLayout>
    );
  }
  return (
    <StepLayout
      icon={CloudOff}
      title="We couldn’t sign you in"
      description={getErrorMessage(error)}
      onBack={navigation.goBack}
    >
      <Button label="Try again" size="large" onPress={() => signIn({ token })} />
    </StepLayout>
  );
}
