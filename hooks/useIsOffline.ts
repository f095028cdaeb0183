import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** Return whether the device has no connection, in which case every write is refused. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}
