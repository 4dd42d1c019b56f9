import { createContext, useContext } from 'react';

import { darkElevation, lightElevation, type ThemeElevation } from './elevation';
import { darkColors, lightColors, type ThemeColors } from './palette';
import { darkTints, lightTints, type ThemeTints } from './tints';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  tints: ThemeTints;
  elevation: ThemeElevation;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tints: lightTints,
  elevation: lightElevation,
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tints: darkTints,
  elevation: darkElevation,
};

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
