import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { useToast } from "@/context/ToastContext";

/** Return a function that opens `url` in another app, and shows a toast if none accepts it. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return async (url) => {
    try {
      await Linking.openURL(url);
    } catch {
      showToast(t("platform.openUrlFailed"), "error");
    }
  };
}
