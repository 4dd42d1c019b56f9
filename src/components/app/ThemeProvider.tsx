import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { darkTheme, lightTheme, ThemeContext } from '@/design/themes';
import { useDeviceSettings } from '@/hooks/session/useDeviceSettings';
import { useDevice } from '@/services/device/DeviceContext';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { setAppearance } = useDevice();
  const appearance = useStore(useDeviceSettings(), (settings) => settings.appearance);
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = colorScheme === 'dark' ? darkTheme : lightTheme;

  useEffect(() => setAppearance(appearance), [setAppearance, appearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
