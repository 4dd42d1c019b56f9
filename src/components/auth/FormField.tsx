import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { LIMITS } from '@/utils/text/limits';

/** The default label and the keyboard and autofill settings of each kind of account field. */
const propsByKind = {
  name: {
    label: 'Name',
    icon: User,
    autoComplete: 'name',
    autoCapitalize: 'words',
    autoCorrect: false,
  },
  email: {
    label: 'Email',
    icon: Mail,
    inputMode: 'email',
    autoComplete: 'email',
    // iOS offers saved passwords only next to a field of this type.
    textContentType: 'username',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  currentPassword: {
    label: 'Password',
    icon: Lock,
    isPassword: true,
    autoComplete: 'current-password',
  },
  newPassword: {
    label: 'Password',
    icon: Lock,
    isPassword: true,
    autoComplete: 'new-password',
    hint: `At least ${LIMITS.minPasswordLength} characters`,
  },
} satisfies Record<string, TextFieldProps>;

interface FormFieldProps<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: Path<Values>;
  kind: keyof typeof propsByKind;
}

/** A field of an account form. The return key leaves the keyboard open. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  kind,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      submitBehavior="submit"
      {...propsByKind[kind]}
      {...fieldProps}
    />
  );
}
