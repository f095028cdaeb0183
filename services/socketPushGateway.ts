import { getActivityAlert } from "@/api/generated/activity/activity";
import type { LiveUpdates } from "@/services/LiveUpdates";
import type { PushGateway } from "@/services/PushGateway";

/** The app has no system push, so it has no permission or token. Alerts arrive while it is open. */
export function createSocketPushGateway(liveUpdates: LiveUpdates): PushGateway {
  return {
    register: async () => null,
    permission: async () => "denied",
    onReceive(callback) {
      let lastId: string | undefined;

      async function fetchAlert(): Promise<void> {
        // The notification is in Activity even if its alert cannot be fetched.
        const item = (await getActivityAlert().catch(() => null))?.item;
        // A notification that a toggle silences leaves the previous alert as the newest.
        if (!item || item.id === lastId) return;
        lastId = item.id;
        callback(item);
      }

      return liveUpdates.onChange((topics) => {
        if (topics.includes("activity")) void fetchAlert();
      });
    },
  };
}
