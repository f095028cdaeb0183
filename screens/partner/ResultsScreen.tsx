import { parseISO } from "date-fns/parseISO";
import { subDays } from "date-fns/subDays";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/api/ApiError";
import type { GetResultsParams } from "@/api/generated/model";
import { useGetResults } from "@/api/generated/results/results";
import { ExportResultsButton } from "@/components/results/ExportResultsButton";
import { FunnelChart } from "@/components/results/FunnelChart";
import { ResultsSummary } from "@/components/results/ResultsSummary";
import {
  ActionBar,
  ChipSelect,
  Column,
  DateField,
  EmptyState,
  FieldError,
  QueryView,
  Row,
  ScrollBody,
  Skeleton,
  SkeletonBlock,
  StackScreen,
  Text,
} from "@/components/ui";
import { radii } from "@/constants/theme";
import { useErrorText } from "@/hooks/useErrorText";
import { useFormatters } from "@/hooks/useFormatters";
import { useCurrentPartner } from "@/hooks/useCurrentPartner";
import type { RootScreenProps } from "@/navigation/types";
import { toDateKey } from "@/utils/dateFormatters";

const PRESETS = ["month", "quarter", "year", "custom"] as const;
const PRESET_DAY_COUNTS = { month: 30, quarter: 90, year: 365 };

/** Return the `dayCount` days that end today in `timeZone`. */
function getRecentPeriod(dayCount: number, timeZone: string): GetResultsParams {
  const today = toDateKey(new Date(), timeZone);
  return { from: toDateKey(subDays(parseISO(today), dayCount - 1)), to: today };
}

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={140} radius={radii.card} />
    <SkeletonBlock height={310} radius={radii.card} />
  </Skeleton>
);

export function ResultsScreen({ navigation }: RootScreenProps<"Results">): ReactElement {
  const { t } = useTranslation();
  const { formatDateWithYear } = useFormatters();
  const getErrorText = useErrorText();
  const { timeZone } = useCurrentPartner().city;
  const [preset, setPreset] = useState<(typeof PRESETS)[number]>("month");
  const { control, reset } = useForm({
    defaultValues: getRecentPeriod(PRESET_DAY_COUNTS.month, timeZone),
  });
  const [from, to] = useWatch({ control, name: ["from", "to"] });
  const query = useGetResults({ from, to });
  const isPeriodRefused = query.error instanceof ApiError && query.error.fieldErrors.length > 0;

  function selectPreset(value: typeof preset): void {
    setPreset(value);
    if (value !== "custom") reset(getRecentPeriod(PRESET_DAY_COUNTS[value], timeZone));
  }

  return (
    <StackScreen
      title={t("results.title")}
      subtitle={[from, to].map((date) => formatDateWithYear(parseISO(date))).join(" – ")}
      toolbar={
        <ChipSelect
          options={PRESETS.map((value) => ({ value, label: t(`results.periods.${value}`) }))}
          value={preset}
          onChange={selectPreset}
        />
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        {preset === "custom" && (
          <Row align="flex-start">
            {(["from", "to"] as const).map((name) => (
              <Column key={name} isFlexible>
                <DateField control={control} name={name} label={t(`results.${name}`)} />
              </Column>
            ))}
          </Row>
        )}
        {isPeriodRefused ? (
          <FieldError message={getErrorText(query.error)} />
        ) : (
          <QueryView query={query} layout="inline" skeleton={SKELETON}>
            {(results) =>
              results.experienceCount === 0 ? (
                <EmptyState
                  icon="stats-chart"
                  title={t("results.emptyTitle")}
                  message={t("results.emptyMessage")}
                  action={{
                    label: t("partner.createExperience"),
                    onPress: () => navigation.navigate("ExperienceEditor"),
                  }}
                />
              ) : (
                <>
                  <ResultsSummary results={results} />
                  <FunnelChart results={results} />
                  <Text variant="metadata">{t("results.footnote")}</Text>
                </>
              )
            }
          </QueryView>
        )}
      </ScrollBody>
      {Boolean(query.data?.experienceCount) && (
        <ActionBar>
          <ExportResultsButton period={{ from, to }} />
        </ActionBar>
      )}
    </StackScreen>
  );
}
