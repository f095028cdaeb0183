import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListActivityInfinite } from "@/api/generated/activity/activity";
import { ActivityRow } from "@/components/activity/ActivityRow";
import { insertDayHeadings } from "@/components/activity/insertDayHeadings";
import { useMarkActivityAsRead } from "@/components/activity/useMarkActivityAsRead";
import { QueryList, Section, SkeletonList } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";

function DayHeading({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  if (isToday(date)) return <Section title={t("activity.today")} />;
  if (isYesterday(date)) return <Section title={t("activity.yesterday")} />;
  return <Section title={formatLongDate(date)} />;
}

export function ActivityList({ empty }: { empty: ReactElement }): ReactElement {
  const query = useListActivityInfinite();
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  const entries = useMemo(() => insertDayHeadings(items), [items]);
  useMarkActivityAsRead(items);

  return (
    <QueryList
      query={query}
      items={entries}
      getKey={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={(entry) =>
        entry.type === "heading" ? (
          <DayHeading date={entry.date} />
        ) : (
          <ActivityRow item={entry.item} />
        )
      }
      skeleton={<SkeletonList shape="person" count={6} />}
      empty={empty}
    />
  );
}
