import { useEffect, type ReactElement } from 'react';

import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { useMagicLinkRequest } from '@/hooks/auth/useSignIn';
import { useVerifyEmail } from '@/hooks/auth/useVerifyEmail';
import { useProfile } from '@/hooks/session/useProfile';

import { CodeForm } from './CodeForm';

/** Emails a code when it opens, and disappears once the code or its link confirms the address. */
export function ConfirmEmailSheet({ isOpen, onClose }: SheetVisibilityProps): ReactElement {
  const { email, isEmailVerified } = useProfile();
  return (
    <Sheet title="Confirm your email" isOpen={isOpen && !isEmailVerified} onClose={onClose}>
      <ConfirmEmailForm email={email} />
    </Sheet>
  );
}

function ConfirmEmailForm({ email }: { email: string }): ReactElement {
  const request = useMagicLinkRequest();
  const verification = useVerifyEmail();
  const { mutate: sendEmail } = request;

  useEffect(() => sendEmail(email), [sendEmail, email]);

  return (
    <>
      <Text variant="callout" color="textSecondary">
        Enter the code that we sent to{' '}
        <Text weight="semibold" color="text">
          {email}
        </Text>
        , or open the link in that email on this phone.
      </Text>
      <CodeForm
        email={email}
        request={request}
        verification={verification}
        onSubmit={(code, options) => verification.mutate({ code }, options)}
      />
    </>
  );
}
