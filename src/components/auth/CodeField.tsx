import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { maxFontScale } from '@/design/textStyles';
import { useTheme } from '@/design/themes';
import { codeLength, parseCode } from '@/utils/accounts/parseCode';

import { useStyles } from './CodeField.styles';

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** One invisible input over a cell per digit, so that paste and autofill work as in any field. */
export function CodeField({ code, onChange, isInvalid }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, codeLength - 1) : undefined;
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: codeLength }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === activeIndex && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="headline" maxFontSizeMultiplier={maxFontScale.compact}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor={colors.transparentText}
        value={code}
        onChangeText={(text) => onChange(parseCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}
