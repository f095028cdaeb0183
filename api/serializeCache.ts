import type { DehydratedState, InfiniteData } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

import { parseQueryKey } from "@/api/parseQueryKey";

type StoredQuery = DehydratedState["queries"][number];

// Android's AsyncStorage cannot read a value above 2 MB.
const MAX_QUERY_BYTES = 1_500_000;
const MAX_PAGE_COUNT = 5;

const HOME_PATH_PATTERN = /^\/(feed|calendar)$/;
const DETAIL_PATH_PATTERN = /^\/(experiences\/[^/]+|requests\/[^/]+\/brief)$/;

/** Rank the unfiltered feed and the calendar, which holds the briefs, above what they open. */
function getPriority({ queryKey }: StoredQuery): number {
  const { path, params } = parseQueryKey(queryKey);
  const isUnfiltered = Object.values(params).every((value) => value === undefined);
  if (isUnfiltered && HOME_PATH_PATTERN.test(path)) return 2;
  return DETAIL_PATH_PATTERN.test(path) ? 1 : 0;
}

function compareQueries(first: StoredQuery, second: StoredQuery): number {
  return (
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function limitPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** Drop the later pages of a list and the error of a failed refetch. */
function trimQuery({ state, ...query }: StoredQuery): StoredQuery {
  const data = parseQueryKey(query.queryKey).isInfinite
    ? limitPages(state.data as InfiniteData<unknown>)
    : state.data;
  return {
    ...query,
    state: { ...state, data, status: "success", error: null, fetchFailureReason: null },
  };
}

/** Serialize the queries that fit in `MAX_QUERY_BYTES`, by priority and then newest first. */
export function serializeCache(client: PersistedClient): string {
  const encoder = new TextEncoder();
  const queries: StoredQuery[] = [];
  let remainingBytes = MAX_QUERY_BYTES;
  for (const query of client.clientState.queries.map(trimQuery).sort(compareQueries)) {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}
