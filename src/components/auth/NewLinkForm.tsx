import { joiResolver } from '@hookform/resolvers/joi';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { useMagicLinkRequest } from '@/hooks/auth/useSignIn';
import { getErrorMessage } from '@/services/api/errorMessages';
import { emailSchema } from '@/utils/accounts/accountSchemas';

import { FormField } from './FormField';

export function NewLinkForm({ onSent }: { onSent: (email: string) => void }): ReactElement {
  const { mutate: requestLink, isPending, error } = useMagicLinkRequest();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: '' },
    resolver: joiResolver(emailSchema),
  });

  const submitForm = handleSubmit(({ email }) => {
    if (!isPending) {
      requestLink(email, { onSuccess: () => onSent(email) });
    }
  });

  return (
    <>
      <FormField
        control={control}
        name="email"
        kind="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <InlineError message={error && getErrorMessage(error)} />
      <Button label="Email me a new link" size="large" isLoading={isPending} onPress={submitForm} />
    </>
  );
}
