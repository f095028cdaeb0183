import { useMemo } from "react";

import { useLanguage } from "@/hooks/useLanguage";
import { createDateFormatters, type DateFormatters } from "@/utils/dateFormatters";
import { createNumberFormatters, type NumberFormatters } from "@/utils/numberFormatters";

export type Formatters = DateFormatters & NumberFormatters;

/** Return the date and number formatters of the active language. */
export function useFormatters(): Formatters {
  const language = useLanguage();
  return useMemo(
    () => ({ ...createDateFormatters(language), ...createNumberFormatters(language) }),
    [language],
  );
}
