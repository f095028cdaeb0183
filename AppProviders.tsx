import { hide as hideSplashScreen } from "expo-splash-screen";
import { type PropsWithChildren, type ReactElement, useLayoutEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { httpClient } from "@/api/client";
import { trackDeviceState } from "@/api/deviceState";
import { clearPersistedQueries } from "@/api/persistence";
import { ServicesContext } from "@/context/ServicesContext";
import { SessionProvider } from "@/context/SessionContext";
import { ThemeProvider } from "@/context/ThemeContext";
import { ToastProvider } from "@/context/ToastContext";
import { CrashScreen } from "@/screens/CrashScreen";
import type { Services } from "@/services/Services";

/** Everything that a screen needs above the navigator. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  useLayoutEffect(() => {
    httpClient.defaults.baseURL = services.apiUrl;
    trackDeviceState();
  }, [services.apiUrl]);

  function handleRenderError(error: unknown): void {
    hideSplashScreen();
    services.crashReporter.recordError(error);
    // Cached data that caused the error would cause it again after each restart.
    void clearPersistedQueries();
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={CrashScreen} onError={handleRenderError}>
                <ToastProvider>
                  <SessionProvider>{children}</SessionProvider>
                </ToastProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
