import { joiResolver } from '@hookform/resolvers/joi';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '@/components/auth/FormField';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { useSetPassword } from '@/hooks/profile/useProfileWrites';
import type { PasswordUpdate } from '@/services/api/generated';
import { getErrorMessage } from '@/services/api/errorMessages';
import { getFailure } from '@/services/api/requestFailure';
import { passwordSchema } from '@/utils/accounts/accountSchemas';

interface PasswordFormProps {
  needsCurrentPassword: boolean;
  onSaved: () => void;
}

export function PasswordForm({ needsCurrentPassword, onSaved }: PasswordFormProps): ReactElement {
  const { mutate: setPassword, isPending } = useSetPassword();
  const [formError, setFormError] = useState<string>();
  const { control, handleSubmit, setFocus, setError } = useForm<PasswordUpdate>({
    defaultValues: { currentPassword: needsCurrentPassword ? '' : undefined, password: '' },
    resolver: joiResolver(passwordSchema),
  });

  function showError(error: Error): void {
    if (getFailure(error).code !== 'wrong_password') {
      setFormError(getErrorMessage(error));
    } else if (needsCurrentPassword) {
      setError('currentPassword', { message: getErrorMessage(error) }, { shouldFocus: true });
    } else {
      // The server waives the current password only for 15 minutes after a magic link.
      setFormError('This took more than 15 minutes. Sign out and choose “Forgot password?” again.');
    }
  }

  const submitForm = handleSubmit((values) => {
    setFormError(undefined);
    setPassword(values, { onSuccess: onSaved, onError: showError });
  });

  return (
    <>
      {needsCurrentPassword && (
        <FormField
          autoFocus
          control={control}
          name="currentPassword"
          kind="currentPassword"
          label="Current password"
          hint="Forgot it? Sign out and choose “Forgot password?”"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <FormField
        autoFocus={!needsCurrentPassword}
        control={control}
        name="password"
        kind="newPassword"
        label="New password"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <InlineError message={formError} />
      <Button label="Save password" size="large" isLoading={isPending} onPress={submitForm} />
    </>
  );
}
