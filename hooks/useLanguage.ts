import { useTranslation } from "react-i18next";

import { getDeviceLanguage, isLanguage, type Language } from "@/locales/i18n";

/** Return the language in which the app is displayed. */
export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  return isLanguage(language) ? language : getDeviceLanguage();
}
