import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';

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
      <SnackbarProvider>
        <SheetProvider>{children}</SheetProvider>
      </SnackbarProvider>
    </NavigationContainer>
  );
}
