import { useTranslation } from "react-i18next";

import { ExperienceType } from "@/api/generated/model";
import type { Option } from "@/components/ui";

/** Return the six experience types with their labels, for chips and pickers. */
export function useExperienceTypeOptions(): Option<ExperienceType>[] {
  const { t } = useTranslation();
  return Object.values(ExperienceType).map((value) => ({
    value,
    label: t(`common.experienceTypes.${value}`),
  }));
}
