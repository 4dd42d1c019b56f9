import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/design/spacing';

import { Text } from '../Text';
import { useStyles } from './Sheet.styles';
import type { SheetVariant } from './SheetModal';

interface SheetContentProps {
  title: string | undefined;
  variant: SheetVariant;
  isPadded: boolean;
  children: ReactNode;
}

export function SheetContent({
  title,
  variant,
  isPadded,
  children,
}: SheetContentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  const heading = title !== undefined && (
    <Text role="heading" variant="title" style={styles.title}>
      {title}
    </Text>
  );

  if (variant === 'list') {
    return (
      <View style={[styles.fill, { paddingBottom: bottomInset }]}>
        {heading}
        <View style={[styles.fill, isPadded && styles.padded]}>{children}</View>
      </View>
    );
  }
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="none"
      contentContainerStyle={{ paddingBottom: Math.max(bottomInset + spacing.xs, spacing.lg) }}
    >
      {heading}
      <View style={isPadded && styles.padded}>{children}</View>
    </BottomSheetScrollView>
  );
}
