import { formatHashtags } from "@/utils/text";

it.each([
  ["", ""],
  ["brunch, #iarnă", "#brunch #iarnă"],
  ["#brunch#iarnă; ##brunch", "#brunch #iarnă"],
])("formats the hashtags %j as %j", (text, expectedText) => {
  expect(formatHashtags(text)).toBe(expectedText);
});
