import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { AppProviders } from "@/AppProviders";
import { NotificationHost } from "@/components/activity/NotificationHost";
import { RootNavigator } from "@/navigation/RootNavigator";
import type { Services } from "@/services/Services";

// Fonts, settings and the session load first. The navigator or the crash screen hides the splash.
void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <RootNavigator />
      <NotificationHost />
    </AppProviders>
  );
}
