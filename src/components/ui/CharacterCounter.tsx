import type { ReactElement } from 'react';

import { maxFontScale } from '@/design/textStyles';
import { countCodePoints } from '@/utils/text/codePoints';

import { Text } from './Text';

interface CharacterCounterProps {
  text: string;
  /** In Unicode code points. */
  limit: number;
}

export function CharacterCounter({ text, limit }: CharacterCounterProps): ReactElement {
  const count = countCodePoints(text);
  const isOverLimit = count > limit;
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale.compact}
      variant="footnote"
      weight={isOverLimit ? 'semibold' : 'regular'}
      color={isOverLimit ? 'danger' : 'textSecondary'}
      align="right"
    >
      {`${count} / ${limit}`}
    </Text>
  );
}
