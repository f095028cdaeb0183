import type { CrashReporter } from "@/services/Services";

export const noOpCrashReporter: CrashReporter = {
  setUser: () => undefined,
  recordError: () => undefined,
};
