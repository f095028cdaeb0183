import type { ReactElement } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PartnerType } from "@/api/generated/model";
import type { PartnerFormValues } from "@/components/membership/partnerForm";
import { ChipField, CityField, Notice, PhotoField, TextField } from "@/components/ui";

interface PartnerFieldsProps {
  form: UseFormReturn<PartnerFormValues>;
  /** A verified partner's city is fixed. */
  isCityEditable: boolean;
}

/** The fields that onboarding and the venue editor share. */
export function PartnerFields({ form, isCityEditable }: PartnerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const typeOptions = Object.values(PartnerType).map((value) => ({
    value,
    label: t(`common.partnerTypes.${value}`),
  }));
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t("auth.partner.name")}
        isRequired
        maxLength={80}
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="done"
      />
      <ChipField
        control={control}
        name="type"
        label={t("auth.partner.type")}
        options={typeOptions}
        layout="fill"
      />
      {isCityEditable && <CityField control={control} name="city" isRequired />}
      <TextField
        control={control}
        name="addressText"
        label={t("auth.partner.address")}
        hint={t("auth.partner.addressHint")}
        isRequired
        maxLength={200}
        autoComplete="street-address"
        returnKeyType="done"
      />
      <PhotoField
        control={control}
        name="cover"
        label={t("auth.partner.cover")}
        hint={t("auth.partner.coverHint")}
      />
      <Notice tone="neutral" icon="lock-closed" message={t("auth.partner.privateNotice")} />
      <TextField
        control={control}
        name="contactRole"
        label={t("auth.partner.contactRole")}
        placeholder={t("auth.partner.contactRolePlaceholder")}
        isRequired
        maxLength={80}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("website")}
      />
      <TextField
        control={control}
        name="website"
        label={t("auth.partner.website")}
        isOptional
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("companyNumber")}
      />
      <TextField
        control={control}
        name="companyNumber"
        label={t("auth.partner.companyNumber")}
        isOptional
        maxLength={40}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
