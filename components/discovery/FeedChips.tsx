import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/ui";
import { useExperienceTypeOptions } from "@/hooks/useExperienceTypeOptions";
import {
  countActiveFilters,
  EMPTY_FEED_FILTER,
  getWeekendRange,
  type FeedFilter,
} from "@/utils/feedFilter";

interface FeedChipsProps {
  filter: FeedFilter;
  /** The day in the filtered city, as "yyyy-MM-dd". */
  today: string;
  onChange: (filter: FeedFilter) => void;
}

/** One-tap filters. A date chip and a type chip combine, and a second tap clears either. */
export function FeedChips({ filter, today, onChange }: FeedChipsProps): ReactElement {
  const { t } = useTranslation();
  const typeOptions = useExperienceTypeOptions();
  const dateOptions = [
    { label: t("discovery.feed.today"), range: { from: today, to: today } },
    { label: t("discovery.feed.thisWeekend"), range: getWeekendRange(today) },
  ];
  return (
    <ChipRow>
      <Chip
        role="checkbox"
        label={t("discovery.feed.all")}
        isSelected={countActiveFilters(filter) === 0}
        onPress={() => onChange(EMPTY_FEED_FILTER)}
      />
      {dateOptions.map(({ label, range }) => {
        const isSelected = filter.from === range.from && filter.to === range.to;
        return (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            isSelected={isSelected}
            onPress={() => onChange({ ...filter, ...(isSelected ? { from: "", to: "" } : range) })}
          />
        );
      })}
      {typeOptions.map(({ label, value }) => (
        <Chip
          key={value}
          role="checkbox"
          label={label}
          isSelected={filter.type === value}
          onPress={() => onChange({ ...filter, type: filter.type === value ? "" : value })}
        />
      ))}
    </ChipRow>
  );
}
