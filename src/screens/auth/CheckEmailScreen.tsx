import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';

import { StepLayout } from '@/components/auth/StepLayout';
import { CodeForm } from '@/components/auth/CodeForm';
import { Text } from '@/components/ui/Text';
import { useMagicLinkRequest, useMagicLinkSignIn } from '@/hooks/auth/useSignIn';
import type { AuthScreenProps } from '@/navigation/authRoutes';

export function CheckEmailScreen({
  route,
  navigation,
}: AuthScreenProps<'CheckEmail'>): ReactElement {
  const { email } = route.params;
  const request = useMagicLinkRequest();
  const signIn = useMagicLinkSignIn();
  return (
    <StepLayout
      icon={MailOpen}
      title="Check your email"
      description={
        <>
          Open the link that we sent to{' '}
          <Text weight="semibold" color="text">
            {email}
          </Text>
          , or enter its code. Both work for 15 minutes.
        </>
      }
      onBack={navigation.goBack}
    >
      <CodeForm
        email={email}
        request={request}
        verification={signIn}
        onSubmit={(code, options) => signIn.mutate({ email, code }, options)}
      />
    </StepLayout>
  );
}
