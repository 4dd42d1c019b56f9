import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentType, ReactElement, Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { maxFontScale, textStyles, type TextVariant } from '@/design/textStyles';
import { useTheme } from '@/design/themes';

import { useIsInsideSheet } from './Sheet/sheetStack';
import { IsInsideTextContext } from './Text';
import { useStyles } from './TextInput.styles';

/** The value of a `TextInput`'s ref. */
export type TextInputHandle = NativeTextInput;

interface InputProps extends NativeTextInputProps {
  ref?: Ref<TextInputHandle>;
}

export interface TextInputProps extends InputProps {
  variant?: TextVariant;
}

// The library declares gesture-handler's wrapper as the ref type, but forwards the native input.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

/** A themed input without a frame. Inside a sheet, it keeps the sheet above the keyboard. */
export function TextInput({
  variant = 'body',
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const Input = useIsInsideSheet() ? SheetTextInput : NativeTextInput;
  // iOS misaligns the text of a single-line input that has a `lineHeight`.
  const { lineHeight, ...fontStyle } = textStyles[variant];
  return (
    <IsInsideTextContext value>
      <Input
        placeholderTextColor={colors.textSecondary}
        // iOS derives the caret and a translucent highlight from this color. Android uses it as is.
        selectionColor={Platform.OS === 'ios' ? colors.accent : colors.textSelection}
        selectionHandleColor={colors.accent}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={maxFontScale.default}
        style={[
          styles.input,
          fontStyle,
          inputProps.multiline && [styles.multiline, { lineHeight }],
          style,
        ]}
        {...inputProps}
      />
    </IsInsideTextContext>
  );
}
