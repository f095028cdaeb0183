import { createNumberFormatters } from "@/utils/numberFormatters";

it.each([
  ["en", 950, "950"],
  ["en", 12_599, "12.5K"],
  ["en", 28_000, "28K"],
  ["en", 999_999, "999.9K"],
  ["en", 1_200_000, "1.2M"],
  ["ro", 12_500, "12,5K"],
  ["ro", 1_200_000, "1,2\u00A0mil."],
] as const)("in %s abbreviates %d as %j", (language, count, expected) => {
  expect(createNumberFormatters(language).formatCompactCount(count)).toBe(expected);
});

it.each([
  ["en", "5.0"],
  ["ro", "5,0"],
] as const)("in %s formats a whole score as %j", (language, expected) => {
  expect(createNumberFormatters(language).formatScore(5)).toBe(expected);
});
