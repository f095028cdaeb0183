import { addMonths, format, parseISO } from "date-fns";

/** Return the "yyyy-MM" of a "yyyy-MM-dd" `dateKey`. */
export function toMonthKey(dateKey: string): string {
  return dateKey.slice(0, "yyyy-MM".length);
}

export function addMonthsToKey(monthKey: string, monthCount: number): string {
  return format(addMonths(parseISO(monthKey), monthCount), "yyyy-MM");
}
