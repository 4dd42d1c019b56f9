import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useHasLargeText } from '@/design/useScaledWindowSize';

import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useStyles } from './TextField.styles';
import { TextInput, type TextInputProps } from './TextInput';

const passwordInputProps: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  /** The accessible name and the default placeholder. */
  label: string;
  /** Omitted with large text, which needs the width for the value. */
  icon?: IconComponent;
  error?: string | null;
  /** Shown under the field while there is no error. */
  hint?: string;
  isPassword?: boolean;
  /** Shows a counter of code points. Longer text is kept, for the form to reject. */
  characterLimit?: number;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  icon,
  error,
  hint,
  isPassword = false,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { multiline, value = '' } = inputProps;
  return (
    <View style={[styles.field, style]}>
      <View
        style={[
          styles.frame,
          multiline && styles.multilineFrame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <View style={[styles.inputRow, !multiline && styles.singleLineRow]}>
          {icon && !hasLargeText && (
            <View style={styles.icon}>
              <Icon icon={icon} color="textSecondary" />
            </View>
          )}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            placeholder={label}
            secureTextEntry={isPassword && !isPasswordVisible}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, multiline && styles.multilineInput]}
            {...(isPassword && passwordInputProps)}
            {...inputProps}
          />
        </View>
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            iconSize="md"
            color="textSecondary"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.revealButton}
          />
        )}
        {characterLimit !== undefined && <CharacterCounter text={value} limit={characterLimit} />}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

function FieldMessage({
  error,
  hint,
}: Pick<TextFieldProps, 'error' | 'hint'>): ReactElement | null {
  if (error) {
    return <FieldError message={error} />;
  }
  return hint ? (
    <Text variant="footnote" color="textSecondary">
      {hint}
    </Text>
  ) : null;
}
