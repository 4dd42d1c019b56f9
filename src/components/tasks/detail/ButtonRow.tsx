import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { maxFontScale } from '@/design/textStyles';

import { useStyles } from './ButtonRow.styles';

/** Shares its width among `RowButton`s, and wraps them when large text does not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

/** A primary button takes most of the row's free width. */
export function RowButton({
  variant = 'primary',
  ...buttonProps
}: Omit<ComponentProps<typeof Button>, 'style'>): ReactElement {
  const styles = useStyles();
  return (
    <Button
      variant={variant}
      maxFontSizeMultiplier={maxFontScale.compact}
      style={[styles.button, variant === 'primary' && styles.primaryButton]}
      {...buttonProps}
    />
  );
}
