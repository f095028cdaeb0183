import { dehydrate, QueryClient, type QueryKey } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

import { getGetCalendarQueryKey } from "@/api/generated/briefs/briefs";
import {
  getGetExperienceDetailQueryKey,
  getGetFeedInfiniteQueryKey,
} from "@/api/generated/discovery/discovery";
import { serializeCache } from "@/api/serializeCache";
import { EMPTY_FEED_FILTER, toFeedParams } from "@/utils/feedFilter";

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;
const FEED_KEY = getGetFeedInfiniteQueryKey(toFeedParams(EMPTY_FEED_FILTER));
// Each character takes three bytes.
const LONG_TEXT = "€".repeat(10_000);

function buildPages(pages: unknown[]) {
  return { pages, pageParams: pages.map((_, index) => index) };
}

/** Serialize a cache of `entries`, which were fetched in that order. */
function serializeEntries(entries: [QueryKey, unknown][]) {
  const queryClient = new QueryClient();
  entries.forEach(([queryKey, data], index) =>
    queryClient.setQueryData(queryKey, data, { updatedAt: index + 1 }),
  );
  return serializeCache({ buster: "", timestamp: 1, clientState: dehydrate(queryClient) });
}

function parseQueries(json: string) {
  return (JSON.parse(json) as PersistedClient).clientState.queries;
}

const FILTERED_FEEDS = Array.from({ length: 100 }, (_, index): [QueryKey, unknown] => [
  getGetFeedInfiniteQueryKey({ city: `city-${index}` }),
  buildPages([LONG_TEXT]),
]);

it("stays below the size that Android can read", () => {
  expect(Buffer.byteLength(serializeEntries(FILTERED_FEEDS))).toBeLessThan(
    ANDROID_VALUE_LIMIT_BYTES,
  );
});

it.each([
  ["the feed", FEED_KEY],
  ["the calendar with its briefs", getGetCalendarQueryKey()],
  ["the detail of a card", getGetExperienceDetailQueryKey("1")],
])("keeps %s when newer queries exceed the limit", (_, queryKey) => {
  const data = buildPages([`${LONG_TEXT} oldest`]);

  const queries = parseQueries(serializeEntries([[queryKey, data], ...FILTERED_FEEDS]));

  expect(queries.map(({ state }) => state.data)).toContainEqual(data);
});

it("keeps the first five pages of a list", () => {
  const [feed] = parseQueries(serializeEntries([[FEED_KEY, buildPages([1, 2, 3, 4, 5, 6])]]));

  expect(feed?.state.data).toEqual(buildPages([1, 2, 3, 4, 5]));
});
