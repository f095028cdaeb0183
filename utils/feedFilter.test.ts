import {
  countActiveFilters,
  EMPTY_FEED_FILTER,
  getWeekendRange,
  toFeedParams,
} from "@/utils/feedFilter";

it.each([
  ["2027-01-11", "2027-01-15"],
  ["2027-01-15", "2027-01-15"],
  ["2027-01-16", "2027-01-16"],
  ["2027-01-17", "2027-01-17"],
])("starts the weekend of %s on %s", (today, expectedFrom) => {
  expect(getWeekendRange(today)).toEqual({ from: expectedFrom, to: "2027-01-17" });
});

it("omits empty fields from the query", () => {
  const params = toFeedParams({ ...EMPTY_FEED_FILTER, from: "2027-01-20" });
  expect(params).toEqual({ from: "2027-01-20" });
});

it("swaps reversed dates", () => {
  const params = toFeedParams({ ...EMPTY_FEED_FILTER, from: "2027-01-20", to: "2027-01-15" });
  expect(params).toEqual({ from: "2027-01-15", to: "2027-01-20" });
});

it("counts a date range as one filter", () => {
  const filter = { ...EMPTY_FEED_FILTER, city: "iasi", from: "2027-01-15", to: "2027-01-20" };
  expect(countActiveFilters(filter)).toBe(2);
});
