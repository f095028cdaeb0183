import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ReachCard } from "@/components/editor/ReachCard";
import { useSelectedCity } from "@/components/editor/useSelectedCity";
import {
  CityField,
  Column,
  DateField,
  Row,
  StepperField,
  TextField,
  TimeField,
} from "@/components/ui";
import { useCurrentPartner } from "@/hooks/useCurrentPartner";
import { toDateKey } from "@/utils/dateFormatters";
import type { ExperienceFormProps } from "@/utils/experienceForm";

export function ScheduleStep({ control }: ExperienceFormProps): ReactElement {
  const { t } = useTranslation();
  const partner = useCurrentPartner();
  const city = useSelectedCity(control);
  const [startTime, endTime] = useWatch({ control, name: ["startTime", "endTime"] });
  const isPartnerCity = city.slug === partner.city.slug;

  return (
    <>
      <DateField
        control={control}
        name="date"
        label={t("partner.editor.date")}
        minimumDate={toDateKey(new Date(), city.timeZone)}
      />
      <Row align="flex-start">
        <Column isFlexible>
          <TimeField
            control={control}
            name="startTime"
            label={t("partner.editor.startTime")}
            hint={t("partner.editor.localTime", { city: city.name })}
          />
        </Column>
        <Column isFlexible>
          <TimeField
            control={control}
            name="endTime"
            label={t("partner.editor.endTime")}
            hint={endTime < startTime ? t("partner.editor.nextDay") : undefined}
          />
        </Column>
      </Row>
      <StepperField
        control={control}
        name="capacity"
        label={t("partner.editor.capacity")}
        min={1}
        max={50}
      />
      <CityField control={control} name="city" isRequired />
      <TextField
        control={control}
        name="addressText"
        label={t("partner.editor.address")}
        placeholder={isPartnerCity ? partner.addressText : undefined}
        hint={t("partner.editor.addressHint")}
        autoComplete="street-address"
        returnKeyType="done"
        isOptional={isPartnerCity}
        isRequired={!isPartnerCity}
        maxLength={200}
      />
      <ReachCard control={control} />
    </>
  );
}
