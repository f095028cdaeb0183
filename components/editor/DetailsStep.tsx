import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipField, PhotoField, TextField } from "@/components/ui";
import { useExperienceTypeOptions } from "@/hooks/useExperienceTypeOptions";
import type { ExperienceFormProps } from "@/utils/experienceForm";

export function DetailsStep({ control }: ExperienceFormProps): ReactElement {
  const { t } = useTranslation();
  const typeOptions = useExperienceTypeOptions();
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t("partner.editor.titleField")}
        placeholder={t("partner.editor.titlePlaceholder")}
        returnKeyType="done"
        isRequired
        maxLength={80}
      />
      <ChipField
        control={control}
        name="type"
        label={t("partner.editor.type")}
        options={typeOptions}
      />
      <TextField
        control={control}
        name="description"
        label={t("partner.editor.description")}
        placeholder={t("partner.editor.descriptionPlaceholder")}
        multiline
        isRequired
        maxLength={2000}
      />
      <PhotoField
        control={control}
        name="cover"
        label={t("partner.editor.cover")}
        hint={t("partner.editor.coverHint")}
        isOptional
      />
    </>
  );
}
