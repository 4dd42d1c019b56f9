import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FocusEvent } from 'react-native';
import { useStore } from 'zustand';

import { durationsMs } from '@/design/motion';

import { useStyles } from './Sheet.styles';
import { SheetIdContext, useSheetStack } from './sheetStack';

// The library never unmounts a sheet whose exit a keyboard or size change has interrupted.
const exitTimeoutMs = 2 * durationsMs.slow;

interface SheetContainerProps {
  id: string;
  children: ReactNode;
}

/** The dialog around a sheet and its backdrop. Only the topmost open one accepts input. */
export function SheetContainer({ id, children }: SheetContainerProps): ReactElement | null {
  const styles = useStyles();
  const stack = useSheetStack();
  const sheet = useStore(stack, ({ openSheets }) => openSheets.get(id));
  const isTopmost = useStore(stack, ({ openSheets }) => [...openSheets.keys()].at(-1) === id);
  const isClosing = sheet === undefined;
  const [hasExited, setHasExited] = useState(false);
  const lastFocusedRef = useRef<FocusEvent['target']>(null);

  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    // `Keyboard.dismiss` would also blur an input that the screen focuses as the sheet closes.
    lastFocusedRef.current?.blur();
    const timer = setTimeout(() => setHasExited(true), exitTimeoutMs);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (hasExited) {
    return null;
  }
  return (
    <SheetIdContext value={id}>
      <View
        // A flattened view would not receive VoiceOver's escape gesture.
        collapsable={false}
        role="dialog"
        aria-label={sheet?.label}
        aria-modal={isTopmost}
        aria-hidden={!isTopmost}
        onAccessibilityEscape={() => sheet?.onClose()}
        onFocus={(event) => {
          lastFocusedRef.current = event.target;
        }}
        style={[StyleSheet.absoluteFill, !isTopmost && styles.inert]}
      >
        {children}
      </View>
    </SheetIdContext>
  );
}
