import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { useVerifyEmail } from '@/hooks/auth/useVerifyEmail';
import { useMagicLinkSignIn } from '@/hooks/auth/useSignIn';
import { useSignInLink } from '@/hooks/links/useSignInLink';
import { useProfile } from '@/hooks/session/useProfile';
import { useSignOutWarning } from '@/hooks/session/useSignOutWarning';
import { getErrorMessage } from '@/services/api/errorMessages';
import { getFailure } from '@/services/api/requestFailure';

/** A link for the user's own address confirms it. A link for another asks before it signs in. */
export function SignInLinkOpener(): ReactElement | null {
  const { email, isEmailVerified } = useProfile();
  const { showSnackbar } = useSnackbar();
  const verification = useVerifyEmail();
  const [otherToken, setOtherToken] = useState<string>();

  useSignInLink((token) => {
    const signedInMessage = `You’re already signed in as ${email}`;
    verification.mutate(
      { token },
      {
        onSuccess: () =>
          showSnackbar({ message: isEmailVerified ? signedInMessage : 'Email confirmed' }),
        onError: (error) => {
          const { code } = getFailure(error);
          if (code === 'link_invalid') {
            setOtherToken(token);
            return;
          }
          const isRedundant = isEmailVerified && (code === 'link_used' || code === 'link_expired');
          showSnackbar({ message: isRedundant ? signedInMessage : getErrorMessage(error) });
        },
      },
    );
  });

  return otherToken ? (
    <SwitchAccountSheet
      key={otherToken}
      token={otherToken}
      onClose={() => setOtherToken(undefined)}
    />
  ) : null;
}

function SwitchAccountSheet({
  token,
  onClose,
}: {
  token: string;
  onClose: () => void;
}): ReactElement {
  const { email } = useProfile();
  const warning = useSignOutWarning();
  const { mutate, isPending, error } = useMagicLinkSignIn();
  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      icon={UserRoundCog}
      title="Switch account?"
      description={`This link isn’t for ${email}. Using it signs you out of that account. ${warning ?? ''}`.trim()}
      confirmLabel="Switch account"
      cancelLabel="Stay signed in"
      isDestructive={warning !== undefined}
      isLoading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={() => mutate({ token })}
    />
  );
}
