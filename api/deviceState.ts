import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Report the device's connection and the app's foreground state to TanStack Query. */
export function trackDeviceState(): void {
  // NetInfo's reachability probe would contact a third party; a failed API request says more.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    // iOS is "inactive" under a system dialog or Control Centre, where the socket stays open.
    const subscription = AppState.addEventListener("change", (state) =>
      setFocused(state !== "background"),
    );
    return () => subscription.remove();
  });
}
