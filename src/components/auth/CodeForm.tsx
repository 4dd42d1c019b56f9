import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import type { Mutation } from '@/hooks/session/useWriteMutation';
import { getErrorMessage } from '@/services/api/errorMessages';
import { getFailure, isRefusal, type FailureCode } from '@/services/api/requestFailure';
import { codeLength } from '@/utils/accounts/parseCode';

import { CodeField } from './CodeField';
import { FooterAction } from './FooterAction';

const codeMessages: Partial<Record<FailureCode, string>> = {
  link_expired: 'That code has expired. Ask for a new one below.',
  link_used: 'That code was already used. Ask for a new one below.',
};

interface CodeFormProps {
  email: string;
  /** Sends the email. */
  request: Mutation<string>;
  /** The state of the request that `onSubmit` starts. */
  verification: Pick<Mutation, 'error' | 'isPending' | 'reset'>;
  onSubmit: (code: string, options: { onError: (error: Error) => void }) => void;
}

/** Asks for the emailed code, and submits it with its last digit. */
export function CodeForm({ email, request, verification, onSubmit }: CodeFormProps): ReactElement {
  const { showSnackbar } = useSnackbar();
  const [code, setCode] = useState('');
  const error = verification.error ?? request.error;

  function clearRefusedCode(cause: Error): void {
    if (isRefusal(getFailure(cause))) {
      setCode('');
    }
  }

  function changeCode(newCode: string): void {
    if (newCode === code || verification.isPending) {
      return;
    }
    setCode(newCode);
    verification.reset();
    if (newCode.length === codeLength) {
      onSubmit(newCode, { onError: clearRefusedCode });
    }
  }

  function resendEmail(): void {
    verification.reset();
    request.mutate(email, { onSuccess: () => showSnackbar({ message: 'We sent a new email' }) });
  }

  return (
    <>
      <CodeField
        code={code}
        onChange={changeCode}
        isInvalid={isRefusal(getFailure(verification.error))}
      />
      <InlineError
        message={error && (codeMessages[getFailure(error).code] ?? getErrorMessage(error))}
      />
      <Button
        label="Continue"
        size="large"
        isDisabled={code.length < codeLength}
        isLoading={verification.isPending}
        onPress={() => onSubmit(code, { onError: clearRefusedCode })}
      />
      <FooterAction
        text="Didn’t get it?"
        label="Send a new email"
        isLoading={request.isPending}
        onPress={resendEmail}
      />
    </>
  );
}
