import { useCallback, useEffect, useState, type ReactElement } from "react";

import type { ActivityItem } from "@/api/generated/model";
import { NotificationAlert } from "@/components/activity/NotificationAlert";
import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { useLiveUpdates } from "@/hooks/useLiveUpdates";
import { usePushRegistration } from "@/hooks/usePushRegistration";

function SignedInNotificationHost(): ReactElement | null {
  const { pushGateway } = useServices();
  const [item, setItem] = useState<ActivityItem | null>(null);
  const hideAlert = useCallback(() => setItem(null), []);
  useLiveUpdates();
  usePushRegistration();

  useEffect(() => pushGateway.onReceive(setItem), [pushGateway]);

  return item && <NotificationAlert key={item.id} item={item} onDismiss={hideAlert} />;
}

/** Keeps a signed-in app current, and shows an alert for each notification that arrives. */
export function NotificationHost(): ReactElement | null {
  return useSession().user && <SignedInNotificationHost />;
}
