import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { colorsByScheme, type Colors, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return colorsByScheme[useThemeScheme()];
}

/** Builds a style sheet once for each colour scheme, and returns a hook for the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useThemeScheme()];
  };
}
