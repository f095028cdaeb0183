import { httpClient } from "@/api/client";
import type { Language } from "@/locales/i18n";

/** Return the address of the server's public privacy page in `language`. */
export function getPrivacyPolicyUrl(language: Language): string {
  return httpClient.getUri({ url: "/privacy", params: { lang: language } });
}
