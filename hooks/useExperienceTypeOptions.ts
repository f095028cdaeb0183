import { useTranslation } from "react-i18next";

import type { Option } from "@/components/ui";

const EXPERIENCE_TYPES = ["dining", "spa", "nightlife", "fashion", "wellness", "events"] as const;

/** Return the six experience types with their labels, for chips and pickers. */
export function useExperienceTypeOptions(): Option<(typeof EXPERIENCE_TYPES)[number]>[] {
  const { t } = useTranslation();
  return EXPERIENCE_TYPES.map((value) => ({ value, label: t(`common.experienceTypes.${value}`) }));
}
