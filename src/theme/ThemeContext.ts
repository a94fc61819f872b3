import { createContext, use } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';
import { OUTLINE_WIDTH } from './metrics';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  /** The border of cards and controls, to spread into a style. */
  outline: { borderWidth: number; borderColor: string };
}

function createTheme(scheme: Theme['scheme'], colors: Colors): Theme {
  return { scheme, colors, outline: { borderWidth: OUTLINE_WIDTH, borderColor: colors.outline } };
}

export const lightTheme = createTheme('light', lightColors);
export const darkTheme = createTheme('dark', darkColors);

/** Wrap content in `<ThemeContext value={lightTheme}>` to keep its colours in dark mode. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that provides the result of `buildStyles` for the current theme. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightTheme)),
    dark: StyleSheet.create(buildStyles(darkTheme)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
