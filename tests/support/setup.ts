import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { configureReanimatedLogger, ReanimatedLogLevel } from "react-native-reanimated";

import { httpClient } from "@/api/client";
import { clearSession } from "@/api/sessionStore";
import { isDeviceConnected, resetDevice } from "@/tests/support/device";
import { testServices } from "@/tests/support/testServices";

configure({ asyncUtilTimeout: 10_000 });

// @gorhom/bottom-sheet passes dependency arrays, which Reanimated warns about on each mount.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The cache's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

httpClient.interceptors.request.use((config) => {
  if (!isDeviceConnected()) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  return config;
});

beforeEach(async () => {
  jest.clearAllMocks();
  resetDevice();
  testServices.pushGateway.permissionStatus = "denied";
  await clearSession();
  await AsyncStorage.clear();
});
