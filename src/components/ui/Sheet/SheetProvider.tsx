import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useStyles } from './Sheet.styles';
import { createSheetStack, SheetStackContext } from './sheetStack';

interface SheetProviderProps {
  onOpenChange?: (hasOpenSheet: boolean) => void;
  children: ReactNode;
}

/**
 * Hosts every sheet, and hides `children` from screen readers while one is open.
 * The content of a sheet sees only the contexts above this provider.
 */
export function SheetProvider({ onOpenChange, children }: SheetProviderProps): ReactElement {
  const styles = useStyles();
  const [stack] = useState(createSheetStack);
  const hasOpenSheet = useStore(stack, ({ openSheets }) => openSheets.size > 0);

  useEffect(() => {
    onOpenChange?.(hasOpenSheet);
  }, [onOpenChange, hasOpenSheet]);

  // The outer view keeps snackbars from being siblings of an `aria-modal` sheet, which hides those.
  return (
    <SheetStackContext value={stack}>
      <View collapsable={false} style={styles.fill}>
        <BottomSheetModalProvider>
          <View collapsable={false} aria-hidden={hasOpenSheet} style={styles.fill}>
            {children}
          </View>
        </BottomSheetModalProvider>
      </View>
    </SheetStackContext>
  );
}
