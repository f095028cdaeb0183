import { getApps } from "@react-native-firebase/app";
import {
  getCrashlytics,
  recordError,
  setAttribute,
  setUserId,
} from "@react-native-firebase/crashlytics";

import { noOpCrashReporter } from "@/services/noOpCrashReporter";
import type { CrashReporter } from "@/services/Services";

/** Create the reporter. A build without Firebase configuration files reports nothing. */
export function createCrashlyticsReporter(): CrashReporter {
  if (getApps().length === 0) return noOpCrashReporter;

  // The first call installs the handlers for unhandled errors and promise rejections.
  const crashlytics = getCrashlytics();
  return {
    setUser(user) {
      void setUserId(crashlytics, user?.id ?? "");
      void setAttribute(crashlytics, "role", user?.role ?? "");
    },
    recordError(error) {
      recordError(
        crashlytics,
        error instanceof Error ? error : new Error(`Thrown value of type ${typeof error}`),
      );
    },
  };
}
