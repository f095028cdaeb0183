import { useNavigation } from "@react-navigation/native";
import { keepPreviousData } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";

import { useGetCalendar } from "@/api/generated/briefs/briefs";
import { useGetFeedInfinite, useGetFeedSummary } from "@/api/generated/discovery/discovery";
import type { FeedCard } from "@/api/generated/model";
import { ActivityButton } from "@/components/activity/ActivityButton";
import { NextStepCard } from "@/components/calendar/NextStepCard";
import { FeaturedFeedCard, FeedRow, FeedSkeleton } from "@/components/discovery/FeedCards";
import { FeedChips } from "@/components/discovery/FeedChips";
import { FeedFilterSheet } from "@/components/discovery/FeedFilterSheet";
import { useCachedDetails } from "@/components/discovery/useCachedDetails";
import { EmptyState, IconButton, NoMatchState, PagedList, TabScreen } from "@/components/ui";
import { useScheduledRefetch } from "@/hooks/useScheduledRefetch";
import { toDateKey } from "@/utils/dateFormatters";
import {
  countActiveFilters,
  EMPTY_FEED_FILTER,
  toFeedParams,
  type FeedFilter,
} from "@/utils/feedFilter";
import { joinMetadata } from "@/utils/text";

const FILTER_DEBOUNCE_MS = 300;

function getCardType(_card: FeedCard, index: number): string {
  return index === 0 ? "featured" : "row";
}

function renderCard(card: FeedCard, index: number): ReactElement {
  return index === 0 ? <FeaturedFeedCard card={card} /> : <FeedRow card={card} />;
}

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, reset } = useForm<FeedFilter>({ defaultValues: EMPTY_FEED_FILTER });
  const filter = useWatch({ control, compute: (values: FeedFilter) => values });
  // The first change applies at once; a quick series of them ends in one more request.
  const [appliedFilter] = useDebounce(filter, FILTER_DEBOUNCE_MS, { leading: true });
  const params = toFeedParams(appliedFilter);
  const feed = useGetFeedInfinite(params);
  const summaryQuery = useGetFeedSummary(params, { query: { placeholderData: keepPreviousData } });
  useCachedDetails(feed);
  const calendar = useGetCalendar();
  useScheduledRefetch(calendar);
  const checkInBrief = calendar.data?.items.find(({ nextStep }) => nextStep === "check_in");

  const summary = summaryQuery.data;
  const cities = summary?.cities.filter(({ slug }) => !filter.city || slug === filter.city) ?? [];
  const today = toDateKey(new Date(), cities[0]?.timeZone);
  const overline =
    summary &&
    joinMetadata(
      cities.length > 1 ? t("discovery.feed.cityCount", { count: cities.length }) : cities[0]?.name,
      summary.hasMore
        ? t("discovery.feed.openMore", { limit: summary.experienceCount })
        : summary.experienceCount > 0 &&
            t("discovery.feed.open", { count: summary.experienceCount }),
    );
  const filterCount = countActiveFilters(filter);
  const clearFilter = (): void => reset(EMPTY_FEED_FILTER);

  return (
    <TabScreen
      overline={overline}
      title={t("discovery.feed.title")}
      actions={
        <>
          <ActivityButton />
          <IconButton
            icon="options"
            label={
              filterCount > 0
                ? t("discovery.filter.active", { count: filterCount })
                : t("discovery.filter.title")
            }
            badgeCount={filterCount}
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      }
      toolbar={<FeedChips filter={filter} today={today} onChange={reset} />}
    >
      <PagedList
        query={feed}
        onRefresh={() => Promise.all([feed.refetch(), summaryQuery.refetch()])}
        header={checkInBrief && <NextStepCard brief={checkInBrief} step="check_in" />}
        renderItem={renderCard}
        getItemType={getCardType}
        skeleton={<FeedSkeleton />}
        empty={
          countActiveFilters(appliedFilter) > 0 ? (
            <NoMatchState message={t("discovery.feed.noMatch")} onClear={clearFilter} />
          ) : (
            <EmptyState
              icon="sparkles"
              title={t("discovery.feed.empty.title")}
              message={t("discovery.feed.empty.message")}
              action={{
                label: t("discovery.feed.empty.action"),
                onPress: () => navigation.navigate("Preferences"),
              }}
            />
          )
        }
      />
      <FeedFilterSheet
        isOpen={isSheetOpen}
        control={control}
        summary={summary}
        today={today}
        onClear={clearFilter}
        onClose={() => setIsSheetOpen(false)}
      />
    </TabScreen>
  );
}
