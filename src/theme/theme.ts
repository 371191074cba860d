import { createContext, use } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { DARK_TINTS, LIGHT_TINTS, type Tint, type TintName } from './tints';

interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  tints: Record<TintName, Tint>;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS, tints: LIGHT_TINTS },
  dark: { scheme: 'dark', colors: DARK_COLORS, tints: DARK_TINTS },
};

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme, built once per scheme. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets: Partial<Record<Theme['scheme'], Styles>> = {};
  const getStyleSheet = (theme: Theme): Styles =>
    (styleSheets[theme.scheme] ??= StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
