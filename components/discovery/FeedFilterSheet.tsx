import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { FeedSummary } from "@/api/generated/model";
import { Button, Column, DateField, SelectField, Sheet } from "@/components/ui";
import { useExperienceTypeOptions } from "@/hooks/useExperienceTypeOptions";
import type { FeedFilter } from "@/utils/feedFilter";

interface FeedFilterSheetProps {
  isOpen: boolean;
  control: Control<FeedFilter>;
  summary: FeedSummary | undefined;
  today: string;
  onClear: () => void;
  onClose: () => void;
}

/** Edits the feed's filter. The feed behind it and the count on its button follow each change. */
export function FeedFilterSheet({
  isOpen,
  control,
  summary,
  today,
  onClear,
  onClose,
}: FeedFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const typeOptions = useExperienceTypeOptions();
  const fromDate = useWatch({ control, name: "from" });
  const cityOptions = summary?.cities.map(({ slug, name }) => ({ value: slug, label: name })) ?? [];
  const count = summary && !summary.hasMore ? summary.experienceCount : 0;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("discovery.filter.title")}>
      <SelectField
        control={control}
        name="city"
        label={t("common.form.city")}
        placeholder={t("discovery.filter.allCities")}
        options={cityOptions}
      />
      <SelectField
        control={control}
        name="type"
        label={t("discovery.filter.type")}
        placeholder={t("discovery.filter.allTypes")}
        options={typeOptions}
      />
      <DateField
        control={control}
        name="from"
        label={t("discovery.filter.from")}
        placeholder={t("discovery.filter.anyDay")}
        minimumDate={today}
        isClearable
      />
      <DateField
        control={control}
        name="to"
        label={t("discovery.filter.to")}
        placeholder={t("discovery.filter.anyDay")}
        minimumDate={fromDate || today}
        isClearable
      />
      <Column gap="xs">
        <Button
          label={count > 0 ? t("discovery.filter.show", { count }) : t("common.actions.done")}
          onPress={onClose}
        />
        <Button label={t("common.noMatch.action")} variant="text" size="medium" onPress={onClear} />
      </Column>
    </Sheet>
  );
}
