import type { Query } from "@tanstack/react-query";
import { use, useState } from "react";

import { ScreenFocusContext } from "@/context/ScreenFocusContext";

/**
 * Complete the `options` of a generated query hook so that a hidden screen neither refetches nor
 * renders. When the screen returns, it refetches what was invalidated meanwhile.
 */
export function useScreenQueryOptions<TOptions extends object>(options: TOptions): TOptions {
  const isScreenFocused = use(ScreenFocusContext);
  const [mountedAt] = useState(Date.now);
  return {
    subscribed: isScreenFocused,
    // TanStack Query treats each new subscription as a mount.
    refetchOnMount: ({ state }: Query) => state.isInvalidated || state.dataUpdatedAt <= mountedAt,
    ...options,
  };
}
