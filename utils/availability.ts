import type { Availability } from "@/api/generated/model";

/** Weekday 0 is Monday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const ALL_DAY = { timeFrom: "00:00", timeTo: "23:59" };

export function isAllDay({ timeFrom, timeTo }: Availability): boolean {
  return timeFrom === ALL_DAY.timeFrom && timeTo === ALL_DAY.timeTo;
}

const MIN_RANGE_LENGTH = 3;

/** List `weekdays`, with three or more in a row as a range: "Mon, Thu–Sun". */
export function formatWeekdays(weekdays: number[], getName: (weekday: number) => string): string {
  const runs: string[][] = [];
  for (const weekday of WEEKDAYS.filter((day) => weekdays.includes(day))) {
    if (!weekdays.includes(weekday - 1)) {
      runs.push([]);
    }
    runs.at(-1)?.push(getName(weekday));
  }
  return runs
    .flatMap((names) => (names.length < MIN_RANGE_LENGTH ? names : `${names[0]}–${names.at(-1)}`))
    .join(", ");
}
