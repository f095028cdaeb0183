import type { ReactElement } from "react";

import { AppProviders } from "@/AppProviders";
import { NotificationHost } from "@/components/activity/NotificationHost";
import { RootNavigator } from "@/navigation/RootNavigator";
import type { Services } from "@/services/Services";

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <RootNavigator />
      <NotificationHost />
    </AppProviders>
  );
}
