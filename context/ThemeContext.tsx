import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { createPaperTheme } from "@/constants/libraryThemes";
import { darkTheme, lightTheme, SERIF_FONT_FAMILY } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";
import { useStoredChoice } from "@/hooks/useStoredChoice";
import { ActiveThemeContext } from "@/hooks/useTheme";
import i18n, { getDeviceLanguage, LANGUAGES } from "@/locales/i18n";

export const APPEARANCE_PREFERENCES = ["system", "light", "dark"] as const;
export const LANGUAGE_PREFERENCES = ["system", ...LANGUAGES] as const;

type AppearancePreference = (typeof APPEARANCE_PREFERENCES)[number];
type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

interface DisplayPreferences {
  appearance: AppearancePreference;
  language: LanguagePreference;
  setAppearance: (appearance: AppearancePreference) => void;
  setLanguage: (language: LanguagePreference) => void;
}

const DisplayPreferencesContext = createContext<DisplayPreferences | null>(null);

/** Apply the stored appearance and language. Renders nothing until they and the fonts are loaded. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({
    [SERIF_FONT_FAMILY]: Fraunces_600SemiBold,
    ...Ionicons.font,
  });
  const [appearance, setAppearance] = useStoredChoice(
    "appearance",
    APPEARANCE_PREFERENCES,
    "system",
  );
  const [language, setLanguage] = useStoredChoice("language", LANGUAGE_PREFERENCES, "system");
  const systemScheme = useColorScheme();
  const { setColorScheme } = useServices();

  const theme =
    (appearance === "system" ? systemScheme : appearance) === "dark" ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const preferences = useMemo(
    () => (appearance && language ? { appearance, language, setAppearance, setLanguage } : null),
    [appearance, language, setAppearance, setLanguage],
  );

  useEffect(() => {
    if (language) {
      void i18n.changeLanguage(language === "system" ? getDeviceLanguage() : language);
    }
  }, [language]);

  useEffect(() => {
    if (appearance) {
      setColorScheme(appearance === "system" ? "auto" : appearance);
    }
  }, [appearance, setColorScheme]);

  // The root view shows behind screen transitions and the keyboard's rounded corners.
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  if (!preferences || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <DisplayPreferencesContext value={preferences}>
      <ActiveThemeContext value={theme}>
        <PaperProvider theme={paperTheme}>
          <StatusBar style={theme.isDark ? "light" : "dark"} />
          {children}
        </PaperProvider>
      </ActiveThemeContext>
    </DisplayPreferencesContext>
  );
}

export function useDisplayPreferences(): DisplayPreferences {
  const preferences = use(DisplayPreferencesContext);
  if (!preferences) {
    throw new Error("useDisplayPreferences requires a ThemeProvider ancestor");
  }
  return preferences;
}
