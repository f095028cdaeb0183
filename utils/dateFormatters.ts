import { TZDate } from "@date-fns/tz";
import type { Day, Locale, LocalizeFn, Month } from "date-fns";
import { addDays } from "date-fns/addDays";
import { differenceInHours } from "date-fns/differenceInHours";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { enGB } from "date-fns/locale/en-GB";
import { ro } from "date-fns/locale/ro";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

import type { Language } from "@/locales/i18n";

/** An ISO 8601 timestamp with an offset, epoch milliseconds or a `Date`. */
export type Instant = string | number | Date;

/** `timeZone` is an IANA name. Without it, the phone's zone applies. */
type InstantFormatter = (instant: Instant, timeZone?: string) => string;
type RangeFormatter = (start: Instant, end: Instant, timeZone?: string) => string;

export interface DateFormatters {
  /** "Fri 15 Jan" */
  formatDate: InstantFormatter;
  /** "Friday 15 January" */
  formatLongDate: InstantFormatter;
  /** "15 Jan 2027" */
  formatDateWithYear: InstantFormatter;
  /** "January 2027" */
  formatMonth: InstantFormatter;
  /** "Fri" */
  formatWeekday: InstantFormatter;
  /** "15" */
  formatDayOfMonth: InstantFormatter;
  /** "19:30", or "19:30 GMT+2" when the phone's UTC offset differs. So do the next three. */
  formatTime: InstantFormatter;
  /** "Fri 15 Jan · 19:30" */
  formatDateTime: InstantFormatter;
  /** "19:30–22:00" */
  formatTimeRange: RangeFormatter;
  /** "Fri 15 Jan · 19:30–22:00" */
  formatDateTimeRange: RangeFormatter;
  /** "in 2 days", "5 minutes ago", or "just now" within a minute of `now`. */
  formatRelativeTime: (instant: Instant, now?: Instant) => string;
  /** Like `formatRelativeTime`, but "in 31 hours" for up to 48 hours. */
  formatCountdown: (instant: Instant, now: Instant) => string;
  /** "Mon" or "Monday" for `weekdayIndex` 0. */
  formatWeekdayName: (weekdayIndex: number, width?: "short" | "long") => string;
}

const MINUTE_MS = 60_000;

/** Add the period that ends a shortened name: "vin." and "ian.", but "joi" and "mai". */
function punctuateAbbreviations<TValue extends Day | Month>(
  localize: LocalizeFn<TValue>,
): LocalizeFn<TValue> {
  return (value, options) => {
    const name = localize(value, options);
    return name === localize(value, { width: "wide" }) ? name : `${name}.`;
  };
}

/**
 * date-fns omits those periods and the "de" that follows 20 and above ("în 20 de ore"), and writes
 * "3 zile în urmă" for "acum 3 zile".
 */
const ROMANIAN_LOCALE: Locale = {
  ...ro,
  localize: {
    ...ro.localize,
    day: punctuateAbbreviations(ro.localize.day),
    month: punctuateAbbreviations(ro.localize.month),
  },
  formatDistance: (token, count, options) => {
    const text = ro.formatDistance(token, count, options).replace(/^(.+) în urmă$/, "acum $1");
    return count >= 20 ? text.replace(`${count} `, `${count} de `) : text;
  },
};

const LANGUAGE_SETTINGS: Record<Language, { locale: Locale; justNowText: string }> = {
  en: { locale: enGB, justNowText: "just now" },
  ro: { locale: ROMANIAN_LOCALE, justNowText: "chiar acum" },
};

function toZonedDate(instant: Instant, timeZone?: string): Date {
  const date = new Date(instant);
  return timeZone ? new TZDate(date, timeZone) : date;
}

function getZoneSuffix(instant: Instant, timeZone?: string): string {
  const zonedDate = toZonedDate(instant, timeZone);
  const isDeviceOffset = zonedDate.getTimezoneOffset() === new Date(instant).getTimezoneOffset();
  return isDeviceOffset ? "" : ` ${format(zonedDate, "O")}`;
}

/** Return the calendar day of `instant` in `timeZone` as "yyyy-MM-dd". */
export function toDateKey(instant: Instant, timeZone?: string): string {
  return format(toZonedDate(instant, timeZone), "yyyy-MM-dd");
}

/** Return the wall-clock time of `instant` in `timeZone` as "HH:mm". */
export function toTimeKey(instant: Instant, timeZone?: string): string {
  return format(toZonedDate(instant, timeZone), "HH:mm");
}

export function createDateFormatters(language: Language): DateFormatters {
  const { locale, justNowText } = LANGUAGE_SETTINGS[language];

  function createPatternFormatter(pattern: string): InstantFormatter {
    return (instant, timeZone) => format(toZonedDate(instant, timeZone), pattern, { locale });
  }

  const formatDate = createPatternFormatter("EEE d MMM");
  const formatTime: InstantFormatter = (instant, timeZone) =>
    toTimeKey(instant, timeZone) + getZoneSuffix(instant, timeZone);
  const formatTimeRange: RangeFormatter = (start, end, timeZone) =>
    `${toTimeKey(start, timeZone)}–${toTimeKey(end, timeZone)}${getZoneSuffix(start, timeZone)}`;

  return {
    formatDate,
    formatLongDate: createPatternFormatter("EEEE d MMMM"),
    formatDateWithYear: createPatternFormatter("d MMM yyyy"),
    formatMonth: createPatternFormatter("LLLL yyyy"),
    formatWeekday: createPatternFormatter("EEE"),
    formatDayOfMonth: createPatternFormatter("d"),
    formatTime,
    formatDateTime: (instant, timeZone) =>
      `${formatDate(instant, timeZone)} · ${formatTime(instant, timeZone)}`,
    formatTimeRange,
    formatDateTimeRange: (start, end, timeZone) =>
      `${formatDate(start, timeZone)} · ${formatTimeRange(start, end, timeZone)}`,
    formatRelativeTime: (instant, now = Date.now()) =>
      Math.abs(new Date(instant).getTime() - new Date(now).getTime()) < MINUTE_MS
        ? justNowText
        : formatDistanceStrict(instant, now, { addSuffix: true, locale }),
    formatCountdown: (instant, now) => {
      const hourCount = differenceInHours(instant, now);
      const unit = hourCount >= 24 && hourCount < 48 ? "hour" : undefined;
      return formatDistanceStrict(instant, now, { addSuffix: true, locale, unit });
    },
    formatWeekdayName: (weekdayIndex, width = "short") =>
      format(addDays(startOfISOWeek(0), weekdayIndex), width === "short" ? "EEE" : "EEEE", {
        locale,
      }),
  };
}
