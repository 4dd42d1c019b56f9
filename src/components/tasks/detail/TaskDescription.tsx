import { useState, type ReactElement } from 'react';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { getHitSlop } from '@/design/sizes';
import { maxFontScale, textStyles } from '@/design/textStyles';

const collapsedLineCount = 2;

interface TaskDescriptionProps {
  text: string;
  /** Receives the top of the expanded text within its parent, or 0 once it is collapsed. */
  onScrollRequest: (offsetDp: number) => void;
}

/** Shows two lines, and the whole text after a tap. */
export function TaskDescription({ text, onScrollRequest }: TaskDescriptionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Pressable
      aria-expanded={isExpanded}
      hitSlop={getHitSlop(textStyles.callout.lineHeight)}
      onLayout={({ nativeEvent }) => onScrollRequest(isExpanded ? nativeEvent.layout.y : 0)}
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
