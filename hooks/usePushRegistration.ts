import { useEffect } from "react";

import { savePushToken } from "@/api/generated/activity/activity";
import { useServices } from "@/context/ServicesContext";
import { useIsOffline } from "@/hooks/useIsOffline";

/** Save the device's push token to the signed-in account. The server clears it at sign-out. */
export function usePushRegistration(): void {
  const { pushGateway } = useServices();
  const isOffline = useIsOffline();

  useEffect(() => {
    async function registerDevice(): Promise<void> {
      const pushToken = await pushGateway.register();
      // A failed save is repeated at the next start or return to the network.
      if (pushToken) await savePushToken({ pushToken }).catch(() => null);
    }
    if (!isOffline) void registerDevice();
  }, [pushGateway, isOffline]);
}
