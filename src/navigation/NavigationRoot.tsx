import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { SheetProvider } from '@/components/ui/Sheet/SheetProvider';
import { SnackbarProvider } from '@/components/ui/Snackbar/SnackbarProvider';
import { useTheme } from '@/design/themes';

/** A sheet's content sees only the contexts that are provided around this component. */
export function NavigationRoot({ children }: PropsWithChildren): ReactElement {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [isDark, colors],
  );
  return (
    <NavigationContainer theme={navigationTheme}>
      <OverlayProviders>{children}</OverlayProviders>
    </NavigationContainer>
  );
}

/** A sheet has its buttons at the bottom, so snackbars move to the top while one is open. */
function OverlayProviders({ children }: PropsWithChildren): ReactElement {
  const [hasOpenSheet, setHasOpenSheet] = useState(false);
  return (
    <SnackbarProvider position={hasOpenSheet ? 'top' : 'bottom'}>
      <SheetProvider onOpenChange={setHasOpenSheet}>{children}</SheetProvider>
    </SnackbarProvider>
  );
}
