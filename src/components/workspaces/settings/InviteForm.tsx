import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { TextField } from '@/components/ui/TextField';
import { useHasLargeText } from '@/design/useScaledWindowSize';
import { useCreateInvitations } from '@/hooks/workspaces/useSentInvitations';
import { getErrorMessage } from '@/services/api/errorMessages';
import { parseEmailList } from '@/utils/text/emails';
import { formatCount } from '@/utils/text/formatCount';
import { formatInvitationResult, getAddressListError } from '@/utils/workspaces/invitationLabels';

import { useStyles } from './InviteForm.styles';

export function InviteForm(): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { showSnackbar } = useSnackbar();
  const { mutate: createInvitations, isPending, error } = useCreateInvitations();
  const { control, handleSubmit, getValues, reset } = useForm({ defaultValues: { text: '' } });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'text',
    rules: { validate: (text) => getAddressListError(parseEmailList(text)) },
  });
  const { emails, invalidEntries } = parseEmailList(value);

  const submitForm = handleSubmit(({ text }) =>
    createInvitations(emails, {
      onSuccess: (result) => {
        showSnackbar({ message: formatInvitationResult(result) });
        if (getValues('text') === text) {
          reset();
        }
      },
    }),
  );

  return (
    <>
      <SectionLabel>Invite by email</SectionLabel>
      <View style={hasLargeText ? styles.stack : styles.row}>
        <TextField
          ref={ref}
          label="Emails to invite"
          placeholder="Email addresses"
          icon={Mail}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="send"
          value={value}
          onChangeText={onChange}
          onSubmitEditing={() => submitForm()}
          hint={emails.length > 1 ? formatCount(emails.length, 'address', 'addresses') : undefined}
          error={fieldState.error?.message}
          style={!hasLargeText && styles.field}
        />
        <Button label="Invite" size="large" isLoading={isPending} onPress={submitForm} />
      </View>
      {fieldState.invalid && invalidEntries.length > 0 && emails.length > 0 && (
        <Button
          label="Remove invalid addresses"
          variant="tonal"
          onPress={() => onChange(emails.join(', '))}
        />
      )}
      <InlineError message={error && getErrorMessage(error)} />
    </>
  );
}
