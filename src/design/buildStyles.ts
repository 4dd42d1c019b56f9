import { StyleSheet } from 'react-native';

import { useTheme, type Theme } from './themes';

/** Returns a hook for a component's style sheet. The sheet is built once per theme. */
export function buildStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(defineStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
