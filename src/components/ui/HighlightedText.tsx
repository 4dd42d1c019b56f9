import type { ReactElement } from 'react';

import type { TextRange } from '@/utils/text/TextRange';

import { useStyles } from './HighlightedText.styles';
import { splitByRanges } from './splitByRanges';
import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  ranges: readonly TextRange[];
}

export function HighlightedText({
  text,
  ranges,
  ...textProps
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {splitByRanges(text, ranges).map((segment, index) =>
        segment.isInRange ? (
          <Text key={index} weight="semibold" color="text" style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
