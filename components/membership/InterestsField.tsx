import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MultiChipField } from "@/components/ui";
import type { FieldProps } from "@/components/ui/form/Field";
import { useExperienceTypeOptions } from "@/hooks/useExperienceTypeOptions";

export function InterestsField<TValues extends FieldValues>(
  props: Pick<FieldProps<TValues>, "control" | "name">,
): ReactElement {
  const { t } = useTranslation();
  return (
    <MultiChipField
      {...props}
      label={t("account.preferences.interests")}
      hint={t("account.preferences.interestsHint")}
      options={useExperienceTypeOptions()}
      rules={{ required: t("account.preferences.interestsRequired") }}
    />
  );
}
