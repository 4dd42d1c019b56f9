import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { countCodePoints } from '@/utils/text/codePoints';

import { Button } from '../Button';
import { InlineError } from '../InlineError';
import { Text } from '../Text';
import { TextField, type TextFieldProps } from '../TextField';
import { useStyles } from './PromptForm.styles';

export interface PromptOptions {
  /** The label of the field. */
  label: string;
  description?: string;
  submitLabel: string;
  cancelLabel?: string;
  /** Receives the trimmed, valid text. Does not close the sheet. */
  onSubmit: (value: string) => void;
  /** In Unicode code points. */
  characterLimit?: number;
  /** Returns the error for the trimmed text, if any. Empty or overlong text is always rejected. */
  validate?: (value: string) => string | null | undefined;
  /** Why the last submission failed. */
  error?: string | null;
  isLoading?: boolean;
  isDestructive?: boolean;
  inputProps?: Partial<TextFieldProps>;
}

interface PromptFormProps extends PromptOptions {
  initialText: string;
  /** Called with the initial text, then after every edit. */
  onTextChange: (text: string) => void;
  onCancel: () => void;
}

function getLengthError(value: string, characterLimit = Infinity): string | undefined {
  if (value === '') {
    return 'This can’t be empty.';
  }
  const isOverLimit = countCodePoints(value) > characterLimit;
  return isOverLimit ? `Use ${characterLimit} characters or fewer.` : undefined;
}

export function PromptForm({
  label,
  description,
  submitLabel,
  cancelLabel = 'Cancel',
  onSubmit,
  characterLimit,
  validate,
  error,
  isLoading = false,
  isDestructive = false,
  inputProps,
  initialText,
  onTextChange,
  onCancel,
}: PromptFormProps): ReactElement {
  const styles = useStyles();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const value = text.trim();
  const validationError = validate?.(value) ?? getLengthError(value, characterLimit);

  useEffect(() => onTextChange(text), [onTextChange, text]);

  function submitForm(): void {
    setIsSubmitted(true);
    if (!validationError && !isLoading) {
      onSubmit(value);
    }
  }

  return (
    <>
      {description !== undefined && (
        <Text variant="callout" color="textSecondary">
          {description}
        </Text>
      )}
      <TextField
        autoFocus
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={inputProps?.multiline ? undefined : submitForm}
        characterLimit={characterLimit}
        error={isSubmitted ? validationError : undefined}
        {...inputProps}
      />
      <InlineError message={error} />
      <View style={styles.actions}>
        <Button
          label={cancelLabel}
          variant="secondary"
          size="large"
          onPress={onCancel}
          style={styles.action}
        />
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          size="large"
          isLoading={isLoading}
          onPress={submitForm}
          style={styles.action}
        />
      </View>
    </>
  );
}
