import { useEffect } from "react";

// setTimeout fires at once when its delay overflows 32 bits.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

interface ScheduledQuery {
  data?: { refreshInSeconds?: number | null };
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

/** Refetch `query` when its `refreshInSeconds` has elapsed, which is when a time rule changes. */
export function useScheduledRefetch({ data, dataUpdatedAt, refetch }: ScheduledQuery): void {
  const refreshInSeconds = data?.refreshInSeconds ?? null;

  useEffect(() => {
    if (refreshInSeconds === null) return;
    const delayMs = dataUpdatedAt + Math.max(refreshInSeconds, 1) * 1000 - Date.now();
    const timer = setTimeout(() => void refetch(), Math.min(delayMs, MAX_TIMEOUT_MS));
    return () => clearTimeout(timer);
  }, [refreshInSeconds, dataUpdatedAt, refetch]);
}
