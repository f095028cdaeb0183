import { createContext, use } from "react";
import type { ImageStyle, TextStyle, ViewStyle } from "react-native";

import { darkTheme, lightTheme, type Theme, type ThemeColors } from "@/constants/theme";

export const ActiveThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ActiveThemeContext);
}

/** Build one style sheet per colour scheme and return a hook that selects the active one. */
export function createThemedStyles<
  TStyles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: ThemeColors) => TStyles): () => TStyles {
  const lightStyles = createStyles(lightTheme.colors);
  const darkStyles = createStyles(darkTheme.colors);
  return function useStyles(): TStyles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
