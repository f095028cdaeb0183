import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSelectedCity } from "@/components/editor/useSelectedCity";
import { ChipField, Column, Notice, StepperField, SwitchField, TextField } from "@/components/ui";
import type { ExperienceFormProps } from "@/utils/experienceForm";

const STORY_COUNTS = [3, 4];

export function BriefStep({ control }: ExperienceFormProps): ReactElement {
  const { t } = useTranslation();
  const { disclosureHashtag } = useSelectedCity(control);
  const isReviewRequired = useWatch({ control, name: "brief.reviewRequired" });

  return (
    <>
      <TextField
        control={control}
        name="brief.included"
        label={t("partner.brief.included")}
        placeholder={t("partner.editor.includedPlaceholder")}
        multiline
        isRequired
        maxLength={500}
      />
      <SwitchField
        control={control}
        name="brief.companionAllowed"
        label={t("partner.editor.companion")}
        hint={t("partner.editor.companionHint")}
      />
      <ChipField
        control={control}
        name="brief.storiesRequired"
        label={t("partner.brief.deliverables")}
        layout="fill"
        options={STORY_COUNTS.map((count) => ({
          value: count,
          label: t("partner.brief.stories", { count }),
        }))}
      />
      <Column gap="sm">
        <SwitchField
          control={control}
          name="brief.reviewRequired"
          label={t("partner.editor.review")}
          hint={t("partner.editor.reviewHint")}
        />
        {isReviewRequired && <Notice message={t("partner.editor.rewardedReviews")} />}
      </Column>
      <TextField
        control={control}
        name="brief.hashtags"
        label={t("partner.brief.hashtags")}
        hint={t("partner.editor.hashtagsHint", { disclosureHashtag })}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="twitter"
        isOptional
        maxLength={1500}
      />
      <StepperField
        control={control}
        name="brief.arrivalWindowMin"
        label={t("partner.brief.arrivalWindow")}
        hint={t("partner.editor.arrivalWindowHint")}
        min={0}
        max={120}
        step={5}
        formatValue={(minutes) => t("partner.editor.minutes", { minutes })}
      />
      <TextField
        control={control}
        name="brief.rules"
        label={t("partner.brief.rules")}
        placeholder={t("partner.editor.rulesPlaceholder")}
        multiline
        isOptional
        maxLength={1000}
      />
    </>
  );
}
