import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { isQueryAffected } from "@/api/topics";
import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { useIsOffline } from "@/hooks/useIsOffline";

function isAppInForeground(): boolean {
  return focusManager.isFocused();
}

/** Listen to the server while the app is online and in the foreground, and refetch what changes. */
export function useLiveUpdates(): void {
  const { liveUpdates } = useServices();
  const { user, token } = useSession();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, isAppInForeground);
  // A socket that outlived a gap would look open until its heartbeat timed out.
  const shouldConnect = isInForeground && !isOffline && user?.status !== "suspended";

  useEffect(
    () =>
      liveUpdates.onChange((topics) => {
        void queryClient.invalidateQueries({
          predicate: ({ queryKey }) => isQueryAffected(queryKey, topics),
        });
      }),
    [liveUpdates, queryClient],
  );

  useEffect(
    () => (token && shouldConnect ? liveUpdates.connect(token) : undefined),
    [liveUpdates, token, shouldConnect],
  );
}
