import { Appearance } from "react-native";

import { NativeDateTimePicker } from "@/components/platform/NativeDateTimePicker";
import { createCrashlyticsReporter } from "@/services/crashlyticsReporter";
import { createUploadPart, shareFile } from "@/services/deviceFiles";
import { deviceScreenReader } from "@/services/deviceScreenReader";
import type { Services } from "@/services/Services";
import { createSocketLiveUpdates } from "@/services/socketLiveUpdates";
import { createSocketPushGateway } from "@/services/socketPushGateway";
import { parseApiUrl } from "@/utils/parseApiUrl";

export function createProductionServices(): Services {
  const crashReporter = createCrashlyticsReporter();
  const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  const liveUpdates = createSocketLiveUpdates(apiUrl);
  return {
    crashReporter,
    apiUrl,
    liveUpdates,
    pushGateway: createSocketPushGateway(liveUpdates),
    screenReader: deviceScreenReader,
    setColorScheme: Appearance.setColorScheme,
    DateTimePicker: NativeDateTimePicker,
    shareFile,
    createUploadPart,
  };
}
