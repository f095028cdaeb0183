import { useTranslation } from "react-i18next";

import { getErrorText } from "@/api/errorText";

/** Return `getErrorText`, and render the caller again when the language changes. */
export function useErrorText(): (error: unknown) => string {
  useTranslation();
  return getErrorText;
}
