import Constants from "expo-constants";
import { Platform } from "react-native";

import { NativeDateTimePicker } from "@/components/platform/NativeDateTimePicker";
import { BrowserDateTimePicker } from "@/dev/services/BrowserDateTimePicker";
import { downloadFile, readUploadPart } from "@/dev/services/browserFiles";
import { createUploadPart, shareFile } from "@/services/deviceFiles";
import { noOpCrashReporter } from "@/services/noOpCrashReporter";
import type { Services } from "@/services/Services";

const isBrowser = Platform.OS === "web";

/** Return the API on the machine that serves the bundle. In a browser, `?apiUrl=` overrides it. */
function getApiUrl(): string {
  const bundleUrl = new URL(isBrowser ? location.href : `http://${Constants.expoConfig?.hostUri}`);
  const apiPort: unknown = Constants.expoConfig?.extra?.apiPort;
  return bundleUrl.searchParams.get("apiUrl") ?? `http://${bundleUrl.hostname}:${apiPort}`;
}

export function createDevServices(): Services {
  return {
    apiUrl: getApiUrl(),
    crashReporter: noOpCrashReporter,
    DateTimePicker: isBrowser ? BrowserDateTimePicker : NativeDateTimePicker,
    shareFile: isBrowser ? downloadFile : shareFile,
    createUploadPart: isBrowser ? readUploadPart : createUploadPart,
  };
}
