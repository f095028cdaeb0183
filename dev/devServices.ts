import Constants from "expo-constants";
import { Appearance, Platform } from "react-native";

import { NativeDateTimePicker } from "@/components/platform/NativeDateTimePicker";
import { BrowserDateTimePicker } from "@/dev/services/BrowserDateTimePicker";
import { browserScreenReader, setDocumentColorScheme } from "@/dev/services/browserDisplay";
import { downloadFile, readUploadPart } from "@/dev/services/browserFiles";
import { FakePushGateway } from "@/dev/services/FakePushGateway";
import { createUploadPart, shareFile } from "@/services/deviceFiles";
import { deviceScreenReader } from "@/services/deviceScreenReader";
import { noOpCrashReporter } from "@/services/noOpCrashReporter";
import type { Services } from "@/services/Services";
import { createSocketLiveUpdates } from "@/services/socketLiveUpdates";
import { createSocketPushGateway } from "@/services/socketPushGateway";

const isBrowser = Platform.OS === "web";

/** Return the API on the machine that serves the bundle. In a browser, `?apiUrl=` overrides it. */
function getApiUrl(): string {
  const bundleUrl = new URL(isBrowser ? location.href : `http://${Constants.expoConfig?.hostUri}`);
  const apiPort: unknown = Constants.expoConfig?.extra?.apiPort;
  return bundleUrl.searchParams.get("apiUrl") ?? `http://${bundleUrl.hostname}:${apiPort}`;
}

export function createDevServices(): Services {
  const apiUrl = getApiUrl();
  const liveUpdates = createSocketLiveUpdates(apiUrl);
  return {
    apiUrl,
    liveUpdates,
    pushGateway: new FakePushGateway(createSocketPushGateway(liveUpdates), console.info),
    crashReporter: noOpCrashReporter,
    screenReader: isBrowser ? browserScreenReader : deviceScreenReader,
    setColorScheme: isBrowser ? setDocumentColorScheme : Appearance.setColorScheme,
    DateTimePicker: isBrowser ? BrowserDateTimePicker : NativeDateTimePicker,
    shareFile: isBrowser ? downloadFile : shareFile,
    createUploadPart: isBrowser ? readUploadPart : createUploadPart,
  };
}
