import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FocusEvent } from 'react-native';
import { useStore } from 'zustand';

import { useStyles } from './Sheet.styles';
import { SheetIdContext, SheetStackContext } from './sheetStack';

interface SheetContainerProps {
  id: string;
  children: ReactNode;
}

/** The dialog around a sheet and its backdrop. Only the topmost open one accepts input. */
export function SheetContainer({ id, children }: SheetContainerProps): ReactElement {
  const styles = useStyles();
  const stack = useContext(SheetStackContext);
  const sheet = useStore(stack, ({ openSheets }) => openSheets.get(id));
  const isTopmost = useStore(stack, ({ openSheets }) => [...openSheets.keys()].at(-1) === id);
  const isClosing = sheet === undefined;
  const lastFocusedRef = useRef<FocusEvent['target']>(null);

  useEffect(() => {
    // `Keyboard.dismiss` would also blur an input that the screen focuses as the sheet closes.
    if (isClosing) {
      lastFocusedRef.current?.blur();
    }
  }, [isClosing]);

  return (
    <SheetIdContext value={id}>
      <View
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
