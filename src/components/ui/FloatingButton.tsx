import type { ReactElement } from 'react';

import { floatingButtonSize, useStyles } from './FloatingButton.styles';
import type { IconComponent } from './Icon';
import { IconButton } from './IconButton';

interface FloatingButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

/** Positions itself in the bottom right corner of its parent. */
export function FloatingButton(buttonProps: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <IconButton
      variant="primary"
      size={floatingButtonSize}
      style={styles.button}
      {...buttonProps}
    />
  );
}
