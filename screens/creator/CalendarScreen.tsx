import { useNavigation } from "@react-navigation/native";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetCalendar } from "@/api/generated/briefs/briefs";
import type { BriefCalendar } from "@/api/generated/model";
import { BriefRow } from "@/components/calendar/BriefRow";
import { MonthCard } from "@/components/calendar/MonthCard";
import { NextStepCard } from "@/components/calendar/NextStepCard";
import {
  BrandCard,
  Card,
  QueryView,
  Section,
  Skeleton,
  SkeletonBlock,
  SkeletonList,
  TabScreen,
  Text,
} from "@/components/ui";
import { radii } from "@/constants/theme";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useFormatters } from "@/hooks/useFormatters";
import { useScheduledRefetch } from "@/hooks/useScheduledRefetch";
import { toDateKey } from "@/utils/dateFormatters";
import { toMonthKey } from "@/utils/monthKeys";

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={92} radius={radii.card} />
    <SkeletonBlock height={300} radius={radii.card} />
    <SkeletonBlock height={104} radius={radii.card} />
  </Skeleton>
);

function listUpcomingBriefs({ items }: BriefCalendar): BriefCalendar["items"] {
  return items.filter((brief) => brief.deliverable === null || brief.canCheckIn);
}

function NextStep({ calendar }: { calendar: BriefCalendar }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const brief = calendar.items.find((item) => item.id === calendar.nextRequestId);
  if (brief?.nextStep) {
    return <NextStepCard brief={brief} step={brief.nextStep} />;
  }
  return (
    <BrandCard
      overline={t("attendee.calendar.idle.overline")}
      title={t("attendee.calendar.idle.title")}
      subtitle={t("attendee.calendar.idle.message")}
      onPress={() => navigation.navigate("CreatorTabs", { screen: "Feed" })}
    />
  );
}

function MonthView({ calendar }: { calendar: BriefCalendar }): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate, formatMonth } = useFormatters();
  const today = toDateKey(useCurrentTime());
  const [pickedDate, setPickedDate] = useState<string>();
  const [pickedMonth, setPickedMonth] = useState<string>();
  const selectedDate = pickedDate ?? listUpcomingBriefs(calendar)[0]?.localDate ?? today;
  const month = pickedMonth ?? toMonthKey(selectedDate);
  const isOlderMonth = month < calendar.firstMonth;
  const query = useGetCalendar(isOlderMonth ? { month } : undefined, {
    query: { enabled: isOlderMonth },
  });

  // Until a day of the visible month is selected, the list covers the whole month.
  const isDayListed = toMonthKey(selectedDate) === month;
  const listedPeriod = isDayListed ? selectedDate : month;
  return (
    <>
      <MonthCard
        month={month}
        selectedDate={selectedDate}
        markedDates={query.data?.items.map((brief) => brief.localDate) ?? []}
        onChangeMonth={setPickedMonth}
        onSelectDate={setPickedDate}
      />
      <Section title={(isDayListed ? formatLongDate : formatMonth)(parseISO(listedPeriod))}>
        <QueryView query={query} layout="inline" skeleton={<SkeletonList count={1} />}>
          {({ items }) => {
            const briefs = items.filter((brief) => brief.localDate.startsWith(listedPeriod));
            return briefs.length > 0 ? (
              briefs.map((brief) => (
                <BriefRow key={brief.id} brief={brief} isDateShown={!isDayListed} />
              ))
            ) : (
              <Card>
                <Text color="textSecondary">
                  {t(isDayListed ? "attendee.calendar.emptyDay" : "attendee.calendar.emptyMonth")}
                </Text>
              </Card>
            );
          }}
        </QueryView>
      </Section>
    </>
  );
}

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetCalendar();
  useScheduledRefetch(query);
  const upcomingCount = query.data ? listUpcomingBriefs(query.data).length : 0;

  return (
    <TabScreen
      overline={
        upcomingCount > 0
          ? t("attendee.calendar.confirmedCount", { count: upcomingCount })
          : t("attendee.calendar.overline")
      }
      title={t("common.tabs.calendar")}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {(calendar) => (
          <>
            <NextStep calendar={calendar} />
            <MonthView calendar={calendar} />
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
