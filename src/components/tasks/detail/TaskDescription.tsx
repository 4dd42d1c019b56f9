import { useState, type ReactElement } from 'react';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { getHitSlop } from '@/design/sizes';
import { maxFontScale, textStyles } from '@/design/textStyles';

const collapsedLineCount = 2;

/** Shows two lines, and the whole text after a tap. */
export function TaskDescription({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Pressable
      aria-expanded={isExpanded}
      hitSlop={getHitSlop(textStyles.callout.lineHeight)}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Text
        variant="callout"
        color="textSecondary"
        numberOfLines={isExpanded ? undefined : collapsedLineCount}
        maxFontSizeMultiplier={isExpanded ? maxFontScale.default : maxFontScale.compact}
      >
        {text}
      </Text>
    </Pressable>
  );
}
