import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

export { brandColors, type ColorName } from './colors';
export * from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** The boxShadow of a control that floats over the map or a photo. */
  floatingShadow: string;
}

function createTheme(isDark: boolean, colors: Colors): Theme {
  return { isDark, colors, floatingShadow: `0 4px 16px ${colors.shadow}` };
}

const lightTheme = createTheme(false, lightColors);
const darkTheme = createTheme(true, darkColors);

/** Returns the theme that matches the system appearance. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once for each theme, and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
