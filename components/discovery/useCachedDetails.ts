import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import {
  getGetExperienceDetailQueryKey,
  getListFeedDetailsQueryKey,
  listFeedDetails,
} from "@/api/generated/discovery/discovery";

const MAX_DETAIL_AGE_MS = 10 * 60 * 1000;

interface CardQuery {
  data?: { pages: { items: { id: string; experienceId?: string }[] }[] };
  dataUpdatedAt: number;
}

function needsDetail(queryClient: QueryClient, experienceId: string): boolean {
  const state = queryClient.getQueryState(getGetExperienceDetailQueryKey(experienceId));
  return !state || state.isInvalidated || Date.now() - state.dataUpdatedAt > MAX_DETAIL_AGE_MS;
}

function prefetchDetails(queryClient: QueryClient, experienceIds: string[]): Promise<void> {
  const params = { ids: experienceIds.join(",") };
  return queryClient.prefetchQuery({
    queryKey: getListFeedDetailsQueryKey(params),
    // Only the entries of the single details are kept.
    gcTime: 0,
    queryFn: async () => {
      const requestedAt = Date.now();
      const { items } = await listFeedDetails(params);
      for (const detail of items) {
        const queryKey = getGetExperienceDetailQueryKey(detail.id);
        const isNewest = (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) <= requestedAt;
        if (isNewest) queryClient.setQueryData(queryKey, detail);
      }
      return null;
    },
  });
}

/** Cache the detail of each card in `query`, with one request per page, so that it opens offline. */
export function useCachedDetails({ data, dataUpdatedAt }: CardQuery): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    for (const page of data?.pages ?? []) {
      const experienceIds = page.items
        .map((card) => card.experienceId ?? card.id)
        .filter((experienceId) => needsDetail(queryClient, experienceId));
      if (experienceIds.length > 0) void prefetchDetails(queryClient, experienceIds);
    }
  }, [data, dataUpdatedAt, queryClient]);
}
