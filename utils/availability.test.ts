import { formatWeekdays } from "@/utils/availability";
import { createDateFormatters } from "@/utils/dateFormatters";

it.each([
  [[3, 4, 5, 6], "Thu–Sun"],
  [[5, 6], "Sat, Sun"],
  [[6, 0, 4, 5], "Mon, Fri–Sun"],
  [[2], "Wed"],
])("formats weekdays %j as %j", (weekdays, expected) => {
  expect(formatWeekdays(weekdays, createDateFormatters("en").formatWeekdayName)).toBe(expected);
});
