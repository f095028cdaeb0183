import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** Return the "yyyy-MM" of a "yyyy-MM-dd" `dateKey`. */
export function toMonthKey(dateKey: string): string {
  return dateKey.slice(0, "yyyy-MM".length);
}

export function addMonthsToKey(monthKey: string, monthCount: number): string {
  return format(addMonths(parseISO(monthKey), monthCount), "yyyy-MM");
}
