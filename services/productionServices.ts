import { NativeDateTimePicker } from "@/components/platform/NativeDateTimePicker";
import { createCrashlyticsReporter } from "@/services/crashlyticsReporter";
import { createUploadPart, shareFile } from "@/services/deviceFiles";
import type { Services } from "@/services/Services";
import { parseApiUrl } from "@/utils/parseApiUrl";

export function createProductionServices(): Services {
  return {
    crashReporter: createCrashlyticsReporter(),
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
    DateTimePicker: NativeDateTimePicker,
    shareFile,
    createUploadPart,
  };
}
