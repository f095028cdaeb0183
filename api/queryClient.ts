import {
  type InfiniteQueryObserverOptions,
  MutationCache,
  QueryClient,
} from "@tanstack/react-query";

import { ApiError, isTransientError } from "@/api/ApiError";
import { getWriteErrorText, isErrorDisplayed } from "@/api/errorText";

const RECOVERY_INTERVAL_MS = 10_000;

const INFINITE_QUERY_DEFAULTS: Partial<InfiniteQueryObserverOptions> = {
  initialPageParam: undefined,
  getNextPageParam: (page) => (page as { nextCursor: string | null }).nextCursor,
};

/**
 * Create the cache of one account. A write that succeeds, or is refused for a record's state,
 * refetches every query on screen and marks the others stale. A failed write calls `showError`
 * unless a screen has displayed the error.
 */
export function createQueryClient(showError: (text: string) => void): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a read fails at once and keeps its cached data, instead of pausing.
        networkMode: "always",
        refetchOnReconnect: true,
        retry: false,
        refetchInterval: ({ state }) => isTransientError(state.error) && RECOVERY_INTERVAL_MS,
        // The persister bounds what outlives the process.
        gcTime: Infinity,
      },
      // Writes are never queued.
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
      onSuccess: () => void queryClient.invalidateQueries(),
      onError: (error) => {
        if (error instanceof ApiError && error.isStateRefusal) void queryClient.invalidateQueries();
        // The mutation's own error callbacks run after this one, and may display the error.
        setTimeout(() => {
          if (!isErrorDisplayed(error)) showError(getWriteErrorText(error));
        });
      },
    }),
  });
  // Orval starts the key of every infinite query with "infinite".
  queryClient.setQueryDefaults(["infinite"], INFINITE_QUERY_DEFAULTS);
  return queryClient;
}
