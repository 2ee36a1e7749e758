import type { TextSize, ThemeMode } from '@data/store/preferencesSlice';
import { createContext, type PropsWithChildren, type ReactNode, useContext, useMemo } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { darkColors, lightColors, type Palette } from './colors';

const TEXT_SIZE_SCALES: Record<TextSize, number> = {
  standard: 1,
  large: 1.15,
  larger: 1.4,
  largest: 2,
};
const MAX_TEXT_SCALE = 2;
const LARGE_TEXT_SCALE = 1.3;
const WIDE_WINDOW_WIDTH = 768;

export interface Theme {
  colors: Palette;
  isDark: boolean;
  /** The system font scale times the user's text size. */
  textScale: number;
  /** Rows stack vertically. */
  isLargeText: boolean;
  /** The tab bar is at the side, and screens have two panes. */
  isWide: boolean;
}

const ThemeContext = createContext<Theme>({
  colors: lightColors,
  isDark: false,
  textScale: 1,
  isLargeText: false,
  isWide: false,
});

interface ThemeProviderProps extends PropsWithChildren {
  themeMode: ThemeMode;
  textSize: TextSize;
}

export function ThemeProvider({ themeMode, textSize, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const { width, fontScale } = useWindowDimensions();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  // Android reports 130% as 1.2999.
  const textScale = Math.min(
    Number((fontScale * TEXT_SIZE_SCALES[textSize]).toFixed(2)),
    MAX_TEXT_SCALE,
  );
  const isWide = width >= WIDE_WINDOW_WIDTH;
  const theme = useMemo(
    () => ({
      colors: isDark ? darkColors : lightColors,
      isDark,
      textScale,
      isLargeText: textScale >= LARGE_TEXT_SCALE,
      isWide,
    }),
    [isDark, textScale, isWide],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles of `buildStyles`, built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
