import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useListCities } from "@/api/generated/cities/cities";
import { SelectField, type SelectFieldProps } from "@/components/ui/form/SelectField";
import { Column } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";

type CityFieldProps<TValues extends FieldValues> = Omit<
  SelectFieldProps<TValues>,
  "options" | "label"
> & { label?: string };

/** Picks one of the server's cities. The value is its slug, or `""`. */
export function CityField<TValues extends FieldValues>(
  props: CityFieldProps<TValues>,
): ReactElement {
  const { t } = useTranslation();
  const cities = useListCities();
  const options = cities.data?.items.map((city) => ({ value: city.slug, label: city.name })) ?? [];
  return (
    <Column gap="sm">
      <SelectField label={t("common.form.city")} {...props} options={options} />
      {cities.isLoadingError && (
        <Notice
          tone="error"
          title={t("common.form.citiesUnavailable")}
          action={{ label: t("common.actions.retry"), onPress: () => void cities.refetch() }}
        />
      )}
    </Column>
  );
}
