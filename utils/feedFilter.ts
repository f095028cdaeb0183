import { addDays } from "date-fns/addDays";
import { endOfISOWeek } from "date-fns/endOfISOWeek";
import { max } from "date-fns/max";
import { parseISO } from "date-fns/parseISO";

import type { ExperienceType, GetFeedSummaryParams } from "@/api/generated/model";
import { toDateKey } from "@/utils/dateFormatters";

/** The filter form. `""` leaves a field unfiltered; dates are "yyyy-MM-dd". */
export interface FeedFilter {
  city: string;
  type: ExperienceType | "";
  from: string;
  to: string;
}

export type DateRange = Pick<FeedFilter, "from" | "to">;

export const EMPTY_FEED_FILTER: FeedFilter = { city: "", type: "", from: "", to: "" };

const DAYS_FROM_FRIDAY_TO_SUNDAY = 2;

/** Return the query of `filter`, without its empty fields and with reversed dates swapped. */
export function toFeedParams({ city, type, from, to }: FeedFilter): GetFeedSummaryParams {
  const isReversed = to !== "" && from > to;
  return {
    city: city || undefined,
    type: type || undefined,
    from: (isReversed ? to : from) || undefined,
    to: (isReversed ? from : to) || undefined,
  };
}

/** Count the city, the type and the date range as one filter each. */
export function countActiveFilters({ city, type, from, to }: FeedFilter): number {
  return [city, type, from || to].filter(Boolean).length;
}

/** Return what remains, on the day `today`, of this week's Friday to Sunday. */
export function getWeekendRange(today: string): DateRange {
  const day = parseISO(today);
  const sunday = endOfISOWeek(day);
  const friday = addDays(sunday, -DAYS_FROM_FRIDAY_TO_SUNDAY);
  return { from: toDateKey(max([day, friday])), to: toDateKey(sunday) };
}
