import { notifyManager, type Query, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";

import { isTransientError } from "@/api/ApiError";
import { useIsOffline } from "@/hooks/useIsOffline";

function isStaleAfterFailure({ state }: Query): boolean {
  return state.data !== undefined && isTransientError(state.error);
}

/** Return whether screens show cached data: the device is offline or the server does not answer. */
export function useIsShowingSavedData(): boolean {
  const isOffline = useIsOffline();
  const queryCache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (listener: () => void) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  );
  const hasFailedRefetch = useSyncExternalStore(subscribe, () =>
    queryCache.findAll({ type: "active" }).some(isStaleAfterFailure),
  );
  return isOffline || hasFailedRefetch;
}
