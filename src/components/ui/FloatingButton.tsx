import type { ReactElement } from 'react';

import { floatingButtonMargin, floatingButtonSize, useStyles } from './FloatingButton.styles';
import type { IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { useSnackbarOffset } from './Snackbar/useSnackbarOffset';

interface FloatingButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

/** Positions itself in the bottom right corner of its parent, and keeps snackbars above it. */
export function FloatingButton(buttonProps: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  useSnackbarOffset(floatingButtonSize + floatingButtonMargin);
  return (
    <IconButton
      variant="primary"
      size={floatingButtonSize}
      style={styles.button}
      {...buttonProps}
    />
  );
}
