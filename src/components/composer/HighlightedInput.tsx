import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { splitByRanges } from '@/components/ui/splitByRanges';
import { Text } from '@/components/ui/Text';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';
import type { TextRange } from '@/utils/text/TextRange';

import { useStyles } from './HighlightedInput.styles';

/** Gives an empty last line its height. */
const zeroWidthSpace = '\u200B';

interface HighlightedInputProps extends Omit<TextInputProps, 'style' | 'multiline'> {
  value: string;
  highlights?: readonly TextRange[];
  paddingVertical: number;
  /** The input grows with its text up to this height in dp, then scrolls. */
  maxHeight: number;
  style?: StyleProp<ViewStyle>;
}

/**
 * A multiline input over a copy of its text. The copy sets the height and, while there are
 * `highlights`, draws the glyphs under the input's caret. The copy does not scroll, so an input
 * that has reached `maxHeight` draws its own text, without highlights.
 */
export function HighlightedInput({
  highlights = [],
  paddingVertical,
  maxHeight,
  style,
  ...inputProps
}: HighlightedInputProps): ReactElement {
  const styles = useStyles();
  const [isScrollable, setIsScrollable] = useState(false);
  const isCopyVisible = highlights.length > 0 && !isScrollable;

  // Android breaks the lines of a `Text` and of an input differently by default.
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setIsScrollable(Math.round(nativeEvent.layout.height) >= maxHeight)
      }
      style={[styles.frame, { maxHeight }, style]}
    >
      <Text
        aria-hidden
        variant={inputProps.variant}
        textBreakStrategy="simple"
        style={[{ paddingVertical }, !isCopyVisible && styles.hiddenCopy]}
      >
        {splitByRanges(inputProps.value + zeroWidthSpace, highlights).map((segment, index) => (
          <Text key={index} style={segment.isInRange && styles.highlight}>
            {segment.text}
          </Text>
        ))}
      </Text>
      <TextInput
        multiline
        textBreakStrategy="simple"
        style={[styles.input, { paddingVertical }, isCopyVisible && styles.hiddenText]}
        {...inputProps}
      />
    </View>
  );
}
