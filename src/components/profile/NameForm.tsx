import { joiResolver } from '@hookform/resolvers/joi';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '@/components/auth/FormField';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { useUpdateName } from '@/hooks/profile/useProfileWrites';
import { getErrorMessage } from '@/services/api/errorMessages';
import { nameSchema } from '@/utils/accounts/accountSchemas';

interface NameFormProps {
  initialName: string;
  submitLabel: string;
  onSaved: () => void;
}

export function NameForm({ initialName, submitLabel, onSaved }: NameFormProps): ReactElement {
  const { mutate: updateName, isPending, error } = useUpdateName();
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: initialName },
    resolver: joiResolver(nameSchema),
  });
  const submitForm = handleSubmit((values) => updateName(values, { onSuccess: onSaved }));

  return (
    <>
      <FormField
        autoFocus
        control={control}
        name="displayName"
        kind="name"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <InlineError message={error && getErrorMessage(error)} />
      <Button label={submitLabel} size="large" isLoading={isPending} onPress={submitForm} />
    </>
  );
}
