import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useContext, type ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Pressable } from '../Pressable';
import { useStyles } from './Sheet.styles';
import { SheetIdContext, useSheetStack } from './sheetStack';

export function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  const id = useContext(SheetIdContext);
  const sheet = useStore(useSheetStack(), ({ openSheets }) =>
    id ? openSheets.get(id) : undefined,
  );
  // The index runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View style={[style, styles.backdrop, fadeStyle]}>
      <Pressable aria-label="Dismiss" onPress={() => sheet?.onClose()} style={styles.fill} />
    </Animated.View>
  );
}
