import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import type { Theme } from "@/constants/theme";

/** Map the app's tokens onto Paper's Material roles. */
export function createPaperTheme({ colors, isDark }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onInverse,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.inverse,
      inverseOnSurface: colors.onInverse,
      outline: colors.inputOutline,
      outlineVariant: colors.divider,
      error: colors.error,
      onError: colors.onError,
      backdrop: colors.scrim,
    },
  };
}

/** Map the app's tokens onto React Navigation's roles. */
export function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.primary,
    },
  };
}
