import { createContext, use } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { type Colors, COLORS_BY_SCHEME, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS_BY_SCHEME[use(ColorSchemeContext)];
}

/** Builds the styles of both colour schemes once, and returns a hook that selects the current one. */
export function createStylesHook<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}

/** Returns the fill and outline that cards, rows and round buttons share. */
export function getSurfaceStyle(colors: Colors, borderRadius: number): ViewStyle {
  return { backgroundColor: colors.surface, borderColor: colors.cardOutline, borderWidth: 1, borderRadius };
}
