import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';
import { isNumericText } from '@/utils/docs/isNumericText';

/** A cell's content on one line. A number is aligned right. */
export function CellText({ text, ...textProps }: TextProps & { text: string }): ReactElement {
  return (
    <Text align={isNumericText(text) ? 'right' : undefined} numberOfLines={1} {...textProps}>
      {text.replace(/[\t\n]/g, ' ')}
    </Text>
  );
}
