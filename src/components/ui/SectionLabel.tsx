import type { ReactElement } from 'react';

import { useStyles } from './SectionLabel.styles';
import { Text, type TextProps } from './Text';

export function SectionLabel({
  children,
  style,
}: Pick<TextProps, 'children' | 'style'>): ReactElement {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      variant="footnote"
      weight="semibold"
      color="textSecondary"
      style={[styles.label, style]}
    >
      {children}
    </Text>
  );
}
