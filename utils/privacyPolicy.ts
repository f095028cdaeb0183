import { Linking } from "react-native";

import { httpClient } from "@/api/client";
import type { Language } from "@/locales/i18n";

/** Open the server's public privacy page in the browser. */
export function openPrivacyPolicy(language: Language): void {
  void Linking.openURL(httpClient.getUri({ url: "/privacy", params: { lang: language } }));
}
