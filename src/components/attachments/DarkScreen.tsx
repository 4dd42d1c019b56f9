import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { darkTheme, ThemeContext } from '@/design/themes';

/** A screen for photos and videos, which is black in both themes. */
export function DarkScreen(props: ComponentProps<typeof Screen>): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      <Screen background="mediaBackground" {...props} />
    </ThemeContext>
  );
}
