import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../Button';
import type { IconComponent } from '../Icon';
import { IconCircle } from '../IconCircle';
import { InlineError } from '../InlineError';
import { Text } from '../Text';
import { useStyles } from './ConfirmationSheet.styles';
import { Sheet, type SheetVisibilityProps } from './Sheet';

interface ConfirmationSheetProps extends SheetVisibilityProps {
  title: string;
  description?: string;
  icon: IconComponent;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet, so that a request can show `isLoading` and `error` in it. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  /** Further buttons, between the confirm and cancel buttons. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  isOpen,
  onClose,
  title,
  description,
  icon,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = false,
  isLoading,
  error,
  children,
}: ConfirmationSheetProps): ReactElement {
  const styles = useStyles();
  const tone = isDestructive ? 'danger' : 'primary';
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={title}>
      <View style={styles.summary}>
        <View style={styles.icon}>
          <IconCircle icon={icon} size={72} tone={tone} />
        </View>
        <Text role="heading" variant="headline" style={styles.text}>
          {title}
        </Text>
        {description !== undefined && (
          <Text color="textSecondary" style={styles.text}>
            {description}
          </Text>
        )}
      </View>
      <InlineError message={error} />
      <Button
        label={confirmLabel}
        variant={tone}
        size="large"
        isLoading={isLoading}
        onPress={onConfirm}
      />
      {children}
      <Button label={cancelLabel} variant="secondary" size="large" onPress={onClose} />
    </Sheet>
  );
}
