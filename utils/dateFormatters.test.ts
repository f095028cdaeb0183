import { createDateFormatters, toDateKey } from "@/utils/dateFormatters";

// The tests run with the device in Europe/Bucharest.
const BUCHAREST = "Europe/Bucharest";
const START_AT = "2027-01-15T17:30:00Z";
const END_AT = "2027-01-15T20:00:00Z";

const english = createDateFormatters("en");
const romanian = createDateFormatters("ro");

it("formats a range without a zone name when the device has the same offset", () => {
  expect(english.formatDateTimeRange(START_AT, END_AT, BUCHAREST)).toBe("Fri 15 Jan · 19:30–22:00");
});

it("names the zone once when the device has another offset", () => {
  expect(english.formatTimeRange(START_AT, END_AT, "America/New_York")).toBe("12:30–15:00 GMT-5");
});

it.each([
  ["2027-03-27T07:00:00Z", "09:00"],
  ["2027-03-28T06:00:00Z", "09:00"],
])("formats %s as %s across the daylight-saving change", (instant, expected) => {
  expect(english.formatTime(instant, BUCHAREST)).toBe(expected);
});

it.each([
  [BUCHAREST, "2027-06-12"],
  ["America/New_York", "2027-06-11"],
])("takes the calendar day from the zone %s", (timeZone, expected) => {
  expect(toDateKey("2027-06-11T21:30:00Z", timeZone)).toBe(expected);
});

it("formats Romanian day and month names", () => {
  expect(romanian.formatLongDate("2027-01-16T12:00:00Z", BUCHAREST)).toBe("sâmbătă 16 ianuarie");
});

it.each([
  ["2027-01-15T12:00:00Z", "vin. 15 ian."],
  ["2027-05-13T12:00:00Z", "joi 13 mai"],
])("ends only shortened Romanian names with a period in %s", (instant, expected) => {
  expect(romanian.formatDate(instant, BUCHAREST)).toBe(expected);
});

it.each([
  ["2027-01-15T17:29:30Z", "just now"],
  ["2027-01-15T17:25:00Z", "5 minutes ago"],
  ["2027-01-17T17:30:00Z", "in 2 days"],
])("formats %s relative to now as %j", (instant, expected) => {
  expect(english.formatRelativeTime(instant, START_AT)).toBe(expected);
});

it("formats a past time in Romanian with acum", () => {
  expect(romanian.formatRelativeTime("2027-01-15T17:05:00Z", START_AT)).toBe("acum 25 de minute");
});

it("names weekday 0 Monday and weekday 6 Sunday", () => {
  expect([english.formatWeekdayName(0), english.formatWeekdayName(6, "long")]).toEqual([
    "Mon",
    "Sunday",
  ]);
});

it.each([
  ["en", 31, "in 31 hours"],
  ["en", 48, "in 2 days"],
  ["ro", 19, "în 19 ore"],
  ["ro", 31, "în 31 de ore"],
] as const)("formats a countdown in %s of %d hours", (language, hourCount, expectedText) => {
  expect(createDateFormatters(language).formatCountdown(hourCount * 3_600_000, 0)).toBe(
    expectedText,
  );
});
