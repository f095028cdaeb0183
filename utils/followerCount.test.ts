import { parseFollowerCount } from "@/utils/followerCount";

it.each([
  ["12500", 12_500],
  ["12.500", 12_500],
  ["12,500", 12_500],
  ["12 500", 12_500],
  ["12\u202F500", 12_500],
  [" 1.200.000 ", 1_200_000],
  ["12,5k", 12_500],
  ["12.5K", 12_500],
  ["12,5\u00A0K", 12_500],
  ["12,5 mii", 12_500],
  ["20 de mii", 20_000],
  ["16.1k", 16_100],
  ["1,2 mil.", 1_200_000],
  ["1.2M", 1_200_000],
  ["0", 0],
])("parses %j as %d", (text, expected) => {
  expect(parseFollowerCount(text)).toBe(expected);
});

it.each(["12,5", "-3", "1e5", "", "k", "12.50", "1.200,000", "12 apples", "1,2,3k"])(
  "refuses %j",
  (text) => {
    expect(parseFollowerCount(text)).toBeNull();
  },
);
